package com.wristpoint.parity

import java.io.File

/** Returns a file that the TypeScript and Kotlin checks exchange. */
fun getParityFile(fileName: String): File {
    val directory = System.getenv("PARITY_DIRECTORY") ?: error("PARITY_DIRECTORY is not set; run .ci/test-wear-core")
    return File(directory, fileName)
}
