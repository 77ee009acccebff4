package com.wristpoint.parity

import com.wristpoint.wear.core.protocol.PhoneSettings
import com.wristpoint.wear.core.protocol.parsePhoneSettings
import com.wristpoint.wear.core.scoring.FinalSet
import com.wristpoint.wear.core.scoring.Sport
import com.wristpoint.wear.core.scoring.getDefaultFormat
import org.junit.Assert.assertEquals
import org.junit.Test

class SettingsParityTest {
    @Test
    fun `parses the settings that the phone wrote`() {
        val expectedFormats = mapOf(
            Sport.TENNIS to getDefaultFormat(Sport.TENNIS),
            Sport.PADEL to getDefaultFormat(Sport.PADEL).copy(finalSet = FinalSet.SUPER10),
        )

        val settings = parsePhoneSettings(getParityFile("settings.json").readText())

        assertEquals(PhoneSettings("es", haptics = false, expectedFormats, listOf("Iñaki 🎾", "Maximiliano")), settings)
    }
}
