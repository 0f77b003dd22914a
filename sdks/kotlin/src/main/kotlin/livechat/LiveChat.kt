package livechat

import java.io.IOException
import java.util.Locale
import java.util.UUID
import kotlin.random.Random
import kotlin.time.Duration.Companion.seconds
import kotlin.time.TimeMark
import kotlin.time.TimeSource
import kotlinx.coroutines.delay
import kotlinx.coroutines.flow.Flow
import kotlinx.coroutines.flow.flow
import kotlinx.serialization.Serializable
import kotlinx.serialization.json.put

private val TYPING_INTERVAL = 2.5.seconds
private val FIRST_RETRY = 0.5.seconds
private val LONGEST_RETRY = 10.seconds

@Serializable
private class Session(val visitorToken: String)

/** One visitor's conversation with a site. */
class LiveChat private constructor(
    serverUrl: String,
    /** Keep it, and pass it to [start] to resume this conversation. */
    val token: String,
) {
    private val api = Api(serverUrl, token)

    @Volatile
    private var nextTypingSignal: TimeMark? = null

    /** If this throws, call it again with the same [clientId]: the message is stored once. */
    suspend fun send(text: String, clientId: UUID): Message {
        val answer = api.post("messages") {
            put("clientId", clientId.toString())
            put("text", text)
        }
        return json.decodeFromString(answer)
    }

    /** All that follows the entry [after], then all that happens. Only a refusal ends it. */
    fun updates(after: Int = 0): Flow<Update> = flow {
        var cursor: String? = null
        while (true) {
            val update = poll(if (cursor == null) "after=$after" else "cursor=$cursor")
            if (update.cursor != cursor) emit(update)
            cursor = update.cursor
        }
    }

    /** Call it on every keystroke. Typing ends by itself 6 s after the last signal. */
    suspend fun setTyping(active: Boolean) {
        if (active && nextTypingSignal?.hasNotPassedNow() == true) return
        nextTypingSignal = if (active) TimeSource.Monotonic.markNow() + TYPING_INTERVAL else null
        api.post("typing") { put("active", active) }
    }

    suspend fun markSeen(seq: Int) {
        api.post("seen") { put("seq", seq) }
    }

    private suspend fun poll(query: String): Update {
        var pause = FIRST_RETRY
        while (true) {
            try {
                return json.decodeFromString(api.get("updates?$query"))
            } catch (error: IOException) {
                if (error is LiveChatException && error.isRefusal) throw error
            }
            delay(pause * Random.nextDouble(0.5, 1.0))
            pause = minOf(pause * 2, LONGEST_RETRY)
        }
    }

    private suspend fun isKnown(): Boolean =
        try {
            api.get("me")
            true
        } catch (error: LiveChatException) {
            if (error.code == "unauthorized") false else throw error
        }

    companion object {
        /** Resumes the chat of [savedToken] if the server still has it, or else starts one. */
        suspend fun start(
            serverUrl: String,
            publicKey: String,
            appId: String,
            savedToken: String? = null,
            language: String = Locale.getDefault().toLanguageTag().substringBefore('-'),
        ): LiveChat {
            val saved = savedToken?.let { LiveChat(serverUrl, it) }
            if (saved?.isKnown() == true) return saved
            val answer = Api(serverUrl).post("app-sessions") {
                put("publicKey", publicKey)
                put("appId", appId)
                put("language", language)
            }
            return LiveChat(serverUrl, json.decodeFromString<Session>(answer).visitorToken)
        }
    }
}
