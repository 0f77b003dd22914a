typedef Json = Map<String, dynamic>;

List<Item> _listOf<Item>(List<dynamic>? items, Item Function(Json) read) =>
    [...?items?.cast<Json>().map(read)];

class Message {
  Message.fromJson(Json json)
      : seq = json['seq'],
        clientId = json['clientId'],
        sender = json['sender'],
        text = json['text'],
        textTranslated = json['textTranslated'],
        attachments = _listOf(json['attachments'], Attachment.fromJson),
        cards = _listOf(json['cards'], MessageCard.fromJson),
        createdAt = DateTime.parse(json['createdAt']);

  /// Its place in the thread: 1, 2, 3, without gaps.
  final int seq;
  final String clientId;

  /// `visitor`, `member`, `agent`, or `system` for a change of state, which has no text.
  final String sender;
  final String text;

  /// The text in the other side's language, once it has been translated.
  final String? textTranslated;
  final List<Attachment> attachments;
  final List<MessageCard> cards;
  final DateTime createdAt;
}

class Attachment {
  Attachment.fromJson(Json json)
      : key = json['key'],
        name = json['name'],
        mime = json['mime'],
        size = json['size'];

  final String key, name, mime;
  final int size;
}

/// A `product`, a `button` or `quick_replies` from the agent. Each sets its own fields.
class MessageCard {
  MessageCard.fromJson(Json json)
      : type = json['type'],
        title = json['title'],
        price = json['price'],
        currency = json['currency'],
        inStock = json['inStock'],
        imageUrl = json['imageUrl'],
        pageUrl = json['pageUrl'],
        label = json['label'],
        url = json['url'],
        options = (json['options'] as List<dynamic>?)?.cast();

  final String type;
  final String? title, price, currency, imageUrl, pageUrl, label, url;
  final bool? inStock;
  final List<String>? options;
}

class Update {
  Update.fromJson(Json json)
      : messages = _listOf(json['messages'], Message.fromJson),
        typing = json['typing'],
        seenByTeamSeq = json['seenByTeamSeq'];

  /// New and changed entries, in order. One replaces any earlier entry with its `seq`.
  final List<Message> messages;

  /// Whether the team or the agent is typing.
  final bool typing;
  final int seenByTeamSeq;
}

/// The server answered with an error. A network fault is an `IOException` or a `TimeoutException`.
class LiveChatException implements Exception {
  LiveChatException(this.status, this.code, this.message);

  final int status;
  final String code, message;

  /// The same call would be refused again.
  bool get isRefusal => status < 500 && status != 429;

  @override
  String toString() => 'LiveChatException($code): $message';
}
