const MAX_PORT = 65_535;

/** Reads a TCP port from the environment variable `variableName`. */
export function readPort(variableName: string, defaultPort: number): number {
  const text = process.env[variableName];
  const port = text ? Number(text) : defaultPort;
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(
      `${variableName} must be an integer from 1 to ${MAX_PORT}, received "${text}"`,
    );
  }
  return port;
}
