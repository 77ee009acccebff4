// Plays matches on the watch's core and writes the payloads that checkWatchOutput.ts reads.
package com.wristpoint.parity

import com.wristpoint.wear.core.match.EarlyEnding
import com.wristpoint.wear.core.scoring.Side
import com.wristpoint.wear.core.state.MatchAction
import com.wristpoint.wear.core.state.SetupAction
import com.wristpoint.wear.core.testing.TestWatch
import com.wristpoint.wear.core.testing.expandGames

fun main() {
    writeScenario("corrected-match", ::playCorrectedMatch)
    writeScenario("early-endings", ::playEarlyEndings)
    writeScenario("reopened-match", ::playReopenedMatch)
    writeScenario("outbox", ::playMatchesWithoutPhone)
}

private fun writeScenario(name: String, playScenario: (TestWatch) -> List<String>) {
    val watch = TestWatch()
    watch.create()
    watch.restartApp()
    getParityFile("$name.jsonl").writeText(playScenario(watch).joinToString("\n"))
    watch.delete()
}

private fun playCorrectedMatch(watch: TestWatch): List<String> {
    watch.startNewMatch(SetupAction.ToggleSport, SetupAction.SetName(Side.B, "Iñaki & \"Z\"🎾🎾"))
    watch.scoreGames("ABABABABABAB")
    watch.dispatchAction(MatchAction.ChangeServer)
    watch.scorePoints("ABABABABABAA" + expandGames("BBBBBB"))
    watch.dispatchAction(MatchAction.ToggleSuperTiebreak)
    watch.winMatch()
    return watch.dataLayer.messagePayloads
}

private fun playEarlyEndings(watch: TestWatch): List<String> {
    val endings = listOf(EarlyEnding.Retired(Side.A), EarlyEnding.TimeExpired, EarlyEnding.Abandoned)
    for (action in endings.map { MatchAction.EndEarly(it) } + MatchAction.Discard) {
        watch.startNewMatch()
        watch.scoreGames("ABA")
        watch.dispatchAction(action)
    }
    return watch.dataLayer.messagePayloads
}

private fun playReopenedMatch(watch: TestWatch): List<String> {
    watch.startNewMatch()
    watch.winMatch(Side.A)
    watch.dispatchAction(MatchAction.Undo)
    watch.winMatch(Side.B)
    return watch.dataLayer.messagePayloads
}

private fun playMatchesWithoutPhone(watch: TestWatch): List<String> {
    repeat(50) {
        watch.startNewMatch()
        watch.winMatch()
    }
    return watch.deliverOutbox()
}
