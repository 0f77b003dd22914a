package livechat

import java.io.IOException
import java.util.concurrent.TimeUnit
import kotlin.coroutines.resumeWithException
import kotlinx.coroutines.suspendCancellableCoroutine
import kotlinx.serialization.Serializable
import kotlinx.serialization.json.Json
import kotlinx.serialization.json.JsonObjectBuilder
import kotlinx.serialization.json.buildJsonObject
import okhttp3.Call
import okhttp3.Callback
import okhttp3.MediaType.Companion.toMediaType
import okhttp3.OkHttpClient
import okhttp3.Request
import okhttp3.RequestBody.Companion.toRequestBody
import okhttp3.Response

internal val json = Json { ignoreUnknownKeys = true }

/** The server holds a poll for up to 25 s. */
private val http = OkHttpClient.Builder().readTimeout(35, TimeUnit.SECONDS).build()

@Serializable
private class ErrorBody(val code: String, val message: String)

@Serializable
private class ErrorAnswer(val error: ErrorBody)

/** The server's `/visitor` routes. Each call returns the body of the answer. */
internal class Api(private val serverUrl: String, private val token: String? = null) {
    suspend fun get(path: String): String = execute(request(path).build())

    suspend fun post(path: String, fields: JsonObjectBuilder.() -> Unit): String {
        val body = buildJsonObject(fields).toString().toRequestBody("application/json".toMediaType())
        return execute(request(path).post(body).build())
    }

    private fun request(path: String): Request.Builder {
        val request = Request.Builder().url("${serverUrl.trimEnd('/')}/visitor/$path")
        return if (token == null) request else request.header("Authorization", "Bearer $token")
    }
}

private suspend fun execute(request: Request): String = suspendCancellableCoroutine { waiting ->
    val call = http.newCall(request)
    waiting.invokeOnCancellation { call.cancel() }
    call.enqueue(object : Callback {
        override fun onFailure(call: Call, e: IOException) = waiting.resumeWithException(e)

        override fun onResponse(call: Call, response: Response) =
            waiting.resumeWith(runCatching { response.use(::bodyOf) })
    })
}

private fun bodyOf(response: Response): String {
    val body = response.body?.string().orEmpty()
    if (response.isSuccessful) return body
    // A proxy's error page is not JSON.
    val error = runCatching { json.decodeFromString<ErrorAnswer>(body).error }
        .getOrDefault(ErrorBody("unavailable", "HTTP ${response.code}"))
    throw LiveChatException(response.code, error.code, error.message)
}
