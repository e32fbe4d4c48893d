import { assertValidPort } from "./assertValidPort";

it.each(["1", "8081", "65535"])("accepts %p", (port) => {
	expect(() => assertValidPort(port)).not.toThrow();
});

it.each(["", "0", "65536", "80.5", "http"])("rejects %p", (port) => {
	expect(() => assertValidPort(port)).toThrow(`--port "${port}" is not an integer`);
});
