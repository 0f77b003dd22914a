import 'dart:async';
import 'dart:convert';
import 'dart:io';

import 'package:live_chat/live_chat.dart';

/// Obeys the shared scenario, whose commands e2e/full/sdks/driver.ts describes.
Future<void> main(List<String> arguments) async {
  final [serverUrl, publicKey] = arguments;
  late LiveChat chat;
  StreamSubscription<Update>? listening;

  Future<Object> obey(List<String> words) async {
    switch (words) {
      case ['start', final appId, ...final saved]:
        chat = await LiveChat.start(
          serverUrl: Uri.parse(serverUrl),
          publicKey: publicKey,
          appId: appId,
          language: 'fr',
          savedToken: saved.firstOrNull,
        );
        return chat.token;
      case ['send', final clientId, final text]:
        return (await chat.send(text, clientId: clientId)).seq;
      case ['typing', final active]:
        await chat.setTyping(bool.parse(active));
      case ['seen', final seq]:
        await chat.markSeen(int.parse(seq));
      case ['listen', final after]:
        listening = chat
            .updates(after: int.parse(after))
            .listen(show, onError: (Object error) => print('ended ${codeOf(error)}'));
      case ['stop']:
        await listening?.cancel();
    }
    return 'ok';
  }

  await for (final line in stdin.transform(utf8.decoder).transform(const LineSplitter())) {
    print('answer ${await obey(line.split('\t')).catchError(codeOf)}');
  }
  exit(0);
}

String codeOf(Object error) => error is LiveChatException ? error.code : 'network';

void show(Update update) {
  for (final message in update.messages) {
    final text = message.textTranslated ?? message.text;
    final titles = message.cards.map((card) => card.title).nonNulls;
    final names = message.attachments.map((file) => file.name);
    print(['message', message.seq, message.sender, text, ...titles, ...names].join(' '));
  }
  print('status typing=${update.typing} seen=${update.seenByTeamSeq}');
}
