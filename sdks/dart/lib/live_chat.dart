export 'src/live_chat.dart' show LiveChat, newClientId;
export 'src/models.dart' hide Json;
