const MAX_PORT = 65_535;

/** Expo would report an invalid port as one that another process uses. */
export function assertValidPort(port: string): void {
	if (!/^[1-9]\d*$/.test(port) || Number(port) > MAX_PORT) {
		throw new Error(`--port "${port}" is not an integer from 1 to ${MAX_PORT}`);
	}
}
