import 'dart:convert';
import 'dart:io';

import 'models.dart';

/// The server holds a poll for up to 25 s.
const _timeout = Duration(seconds: 35);

/// The server's `/visitor` routes.
class Api {
  Api(this._serverUrl, [this._token]);

  final Uri _serverUrl;
  final String? _token;
  final _http = HttpClient();

  Future<Json> get(String path) => _call('GET', path).timeout(_timeout);

  Future<Json> post(String path, Json body) => _call('POST', path, body).timeout(_timeout);

  /// Fails the calls in progress.
  void close() => _http.close(force: true);

  Future<Json> _call(String method, String path, [Json? body]) async {
    final request = await _http.openUrl(method, _serverUrl.resolve('/visitor/$path'));
    if (_token != null) request.headers.set('authorization', 'Bearer $_token');
    if (body != null) {
      request.headers.contentType = ContentType.json;
      request.write(jsonEncode(body));
    }
    final response = await request.close();
    final text = await response.transform(const Utf8Decoder(allowMalformed: true)).join();
    // Neither an empty answer nor a proxy's error page is JSON.
    final isJson = response.headers.contentType?.mimeType == ContentType.json.mimeType;
    final Json answer = isJson ? jsonDecode(text) : {};
    final status = response.statusCode;
    if (status < 300) return answer;
    throw switch (answer) {
      {'error': {'code': String code, 'message': String message}} =>
        LiveChatException(status, code, message),
      _ => LiveChatException(status, 'unavailable', 'HTTP $status'),
    };
  }
}
