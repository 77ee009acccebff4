import path from 'node:path';

// This file runs from backend/src, or from backend/dist once bundled.
const BACKEND_DIRECTORY = path.join(__dirname, '..');

export const MIGRATIONS_DIRECTORY = path.join(BACKEND_DIRECTORY, 'migrations');
export const OUTPUT_DIRECTORY = path.join(BACKEND_DIRECTORY, 'dist');
export const ASSETS_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'assets');
