package livechat

import java.io.IOException
import java.util.UUID
import kotlin.system.exitProcess
import kotlinx.coroutines.Dispatchers
import kotlinx.coroutines.Job
import kotlinx.coroutines.cancelAndJoin
import kotlinx.coroutines.launch
import kotlinx.coroutines.runBlocking

/** Obeys the shared scenario, whose commands e2e/full/sdks/driver.ts describes. */
fun main(arguments: Array<String>): Unit = runBlocking(Dispatchers.Default) {
    val (serverUrl, publicKey) = arguments
    lateinit var chat: LiveChat
    var listening: Job? = null

    for (line in generateSequence(::readlnOrNull)) {
        val words = line.split('\t')
        reporting("answer") {
            var answer = "ok"
            when (words[0]) {
                "start" -> {
                    chat = LiveChat.start(serverUrl, publicKey, words[1], words.getOrNull(2), "fr")
                    answer = chat.token
                }
                "send" -> answer = chat.send(words[2], UUID.fromString(words[1])).seq.toString()
                "typing" -> chat.setTyping(words[1].toBoolean())
                "seen" -> chat.markSeen(words[1].toInt())
                "listen" -> listening = launch {
                    reporting("ended") { chat.updates(words[1].toInt()).collect(::show) }
                }
                "stop" -> listening?.cancelAndJoin()
            }
            println("answer $answer")
        }
    }
    exitProcess(0)
}

private fun show(update: Update) {
    for (message in update.messages) {
        val text = message.textTranslated ?: message.text
        val titles = message.cards.orEmpty().mapNotNull { it.title }
        val names = message.attachments.map { it.name }
        println((listOf("message", message.seq, message.sender, text) + titles + names).joinToString(" "))
    }
    println("status typing=${update.typing} seen=${update.seenByTeamSeq}")
}

private inline fun reporting(kind: String, action: () -> Unit) =
    try {
        action()
    } catch (error: IOException) {
        println("$kind ${(error as? LiveChatException)?.code ?: "network"}")
    }
