name: live_chat
description: The visitor's side of a live chat, for Flutter and plain Dart.
version: 0.1.0
publish_to: none

environment:
  sdk: ^3.4.0
