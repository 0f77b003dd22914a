import 'dart:async';
import 'dart:math';

import 'api.dart';
import 'models.dart';

const _typingInterval = Duration(milliseconds: 2500);
const _firstRetryMs = 500;
const _longestRetryMs = 10000;

final _random = Random.secure();

/// A random UUID, to name one message.
String newClientId() => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'
    .replaceAllMapped('x', (_) => _random.nextInt(16).toRadixString(16));

/// One visitor's conversation with a site.
class LiveChat {
  LiveChat._(this._serverUrl, this.token) : _api = Api(_serverUrl, token);

  /// Resumes the chat of [savedToken] if the server still has it, or else starts one.
  static Future<LiveChat> start({
    required Uri serverUrl,
    required String publicKey,
    required String appId,
    required String language,
    String? savedToken,
  }) async {
    if (savedToken != null) {
      final saved = LiveChat._(serverUrl, savedToken);
      if (await saved._isKnown()) return saved;
    }
    final api = Api(serverUrl);
    final visitor = {'publicKey': publicKey, 'appId': appId, 'language': language};
    final session = await api.post('app-sessions', visitor).whenComplete(api.close);
    return LiveChat._(serverUrl, session['visitorToken']);
  }

  /// Keep it, and pass it to [start] to resume this conversation.
  final String token;
  final Uri _serverUrl;
  final Api _api;
  Stopwatch? _sinceTypingSignal;

  /// If this throws, call it again with the same [clientId]: the message is stored once.
  Future<Message> send(String text, {required String clientId}) async =>
      Message.fromJson(await _api.post('messages', {'clientId': clientId, 'text': text}));

  /// All that follows the entry [after], then all that happens. Only a refusal ends it.
  Stream<Update> updates({int after = 0}) {
    // A client of its own, so that cancelling ends the open poll at once.
    final api = Api(_serverUrl, token);
    final output = StreamController<Update>(onCancel: api.close);
    output.onListen = () => _poll(api, 'after=$after', output)
        .catchError(output.addError)
        .whenComplete(output.close);
    return output.stream;
  }

  /// Call it on every keystroke. Typing ends by itself 6 s after the last signal.
  Future<void> setTyping(bool active) async {
    final elapsed = _sinceTypingSignal?.elapsed ?? _typingInterval;
    if (active && elapsed < _typingInterval) return;
    _sinceTypingSignal = active ? (Stopwatch()..start()) : null;
    await _api.post('typing', {'active': active});
  }

  Future<void> markSeen(int seq) => _api.post('seen', {'seq': seq});

  Future<bool> _isKnown() async {
    try {
      await _api.get('me');
      return true;
    } on LiveChatException catch (error) {
      if (error.code == 'unauthorized') return false;
      rethrow;
    }
  }
}

Future<void> _poll(Api api, String firstQuery, StreamController<Update> output) async {
  var query = firstQuery;
  var pauseMs = _firstRetryMs;
  while (output.hasListener) {
    try {
      final answer = await api.get('updates?$query');
      final nextQuery = 'cursor=${answer['cursor']}';
      if (nextQuery != query) output.add(Update.fromJson(answer));
      query = nextQuery;
      pauseMs = _firstRetryMs;
    } on Exception catch (error) {
      if (error is LiveChatException && error.isRefusal) rethrow;
      await Future<void>.delayed(Duration(milliseconds: pauseMs - _random.nextInt(pauseMs ~/ 2)));
      pauseMs = min(pauseMs * 2, _longestRetryMs);
    }
  }
}
