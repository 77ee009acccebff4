package com.wristpoint.parity

import com.google.gson.JsonObject
import com.wristpoint.wear.core.json.gson
import com.wristpoint.wear.core.json.parseJsonObject
import com.wristpoint.wear.core.match.MatchState
import com.wristpoint.wear.core.protocol.serializeSnapshot
import com.wristpoint.wear.core.scoring.MatchFormat
import com.wristpoint.wear.core.scoring.Side
import com.wristpoint.wear.core.scoring.formatGamePoints
import com.wristpoint.wear.core.scoring.formatSetScores
import com.wristpoint.wear.core.scoring.getDoublesServerNumber
import com.wristpoint.wear.core.scoring.getKeyPoint
import com.wristpoint.wear.core.scoring.getServiceCourt
import com.wristpoint.wear.core.scoring.replayPointLog
import com.wristpoint.wear.core.scoring.shouldChangeEnds
import com.wristpoint.wear.core.testing.applyNamedAction
import com.wristpoint.wear.core.testing.formatCamelCase
import com.wristpoint.wear.core.testing.startMatchFromSnapshot
import org.junit.Assert.assertEquals
import org.junit.Test

/** Replays the matches that writePhoneOutput.ts played with the TypeScript engine. */
class RandomMatchesTest {
    private class Step(val action: String, val delayMs: Long, val expected: String)

    private class MatchTranscript(
        val seed: Int,
        val firstSnapshot: JsonObject,
        val steps: List<Step>,
        val lastSnapshot: JsonObject,
    )

    @Test
    fun `agrees after every action of 10,000 matches in all 288 formats`() {
        val formats = mutableListOf<MatchFormat>()

        getParityFile("random-matches.jsonl").forEachLine { line ->
            val transcript = gson.fromJson(line, MatchTranscript::class.java)
            val match = startMatchFromSnapshot(transcript.firstSnapshot)
            assertReplayMatches(transcript, match)
            formats.add(match.log.format)
        }

        assertEquals(10_000, formats.size)
        assertEquals(288, formats.distinct().size)
    }

    private fun assertReplayMatches(transcript: MatchTranscript, newMatch: MatchState) {
        var match = newMatch
        for ((index, step) in transcript.steps.withIndex()) {
            match = applyNamedAction(match, step.action, step.delayMs)
            assertEquals("seed ${transcript.seed}, step $index (${step.action})", step.expected, describeMatch(match))
        }
        assertEquals("seed ${transcript.seed}", transcript.lastSnapshot, parseJsonObject(serializeSnapshot(match)))
    }

    /** Builds the same line as describeMatch.ts. */
    private fun describeMatch(match: MatchState): String {
        val score = replayPointLog(match.log)
        return listOf<Any?>(
            match.seq,
            match.status.name.lowercase(),
            match.winner,
            formatSetScores(score.sets),
            formatGamePoints(score, Side.A),
            formatGamePoints(score, Side.B),
            score.inTiebreak,
            score.server,
            getDoublesServerNumber(score),
            formatCamelCase(getServiceCourt(score)),
            getKeyPoint(score)?.let(::formatCamelCase),
            shouldChangeEnds(score),
        ).joinToString("|")
    }
}
