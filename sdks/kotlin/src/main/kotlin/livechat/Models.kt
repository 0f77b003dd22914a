package livechat

import java.io.IOException
import kotlinx.serialization.Serializable

@Serializable
data class Message(
    /** Its place in the thread: 1, 2, 3, without gaps. */
    val seq: Int,
    val clientId: String,
    /** `visitor`, `member`, `agent`, or `system` for a change of state, which has no text. */
    val sender: String,
    val text: String,
    /** The text in the other side's language, once it has been translated. */
    val textTranslated: String?,
    val attachments: List<Attachment>,
    val cards: List<Card>?,
    val createdAt: String,
)

@Serializable
data class Attachment(val key: String, val name: String, val mime: String, val size: Int)

/** A `product`, a `button` or `quick_replies` from the agent. Each sets its own fields. */
@Serializable
data class Card(
    val type: String,
    val title: String? = null,
    val price: String? = null,
    val currency: String? = null,
    val inStock: Boolean? = null,
    val imageUrl: String? = null,
    val pageUrl: String? = null,
    val label: String? = null,
    val url: String? = null,
    val options: List<String>? = null,
)

@Serializable
data class Update(
    /** New and changed entries, in order. One replaces any earlier entry with its `seq`. */
    val messages: List<Message>,
    /** Whether the team or the agent is typing. */
    val typing: Boolean,
    val seenByTeamSeq: Int,
    internal val cursor: String,
)

/** The server answered with an error. A network fault is a plain [IOException]. */
class LiveChatException(val status: Int, val code: String, message: String) : IOException(message) {
    /** The same call would be refused again. */
    val isRefusal: Boolean
        get() = status < 500 && status != 429
}
