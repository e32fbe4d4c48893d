import { createContext, runInContext } from "node:vm";
import { scheduleOnRN } from "react-native-worklets";

type AnyFunction = (...args: unknown[]) => unknown;
type CompiledWorklet = AnyFunction & { __initData?: { code: string }; __closure?: object };

/**
 * A stand-in for the frame thread. Like react-native-worklets, it evaluates the code that the Babel
 * plugin serialized, in another JavaScript realm and with a copy of the closure.
 */
export class WorkletRuntime {
	nowMs = 0;
	private readonly context = createContext({ performance: { now: () => this.nowMs } });
	private readonly remoteFunctions = new WeakMap<AnyFunction, AnyFunction>();
	private readonly queuedCalls: (() => void)[] = [];

	copyValue<Value>(value: Value): Value {
		if (typeof value === "function") return this.copyFunction(value as CompiledWorklet) as Value;
		if (Array.isArray(value)) return value.map((item) => this.copyValue(item)) as Value;
		// Class instances stand for native objects, which runtimes share.
		if (value?.constructor !== Object) return value;
		const entries = Object.entries(value).map(([key, item]) => [key, this.copyValue(item)]);
		return Object.fromEntries(entries);
	}

	/** Runs the calls that worklets scheduled on the JavaScript thread. */
	flushQueuedCalls(): void {
		for (const call of this.queuedCalls.splice(0)) call();
	}

	private copyFunction(original: CompiledWorklet): unknown {
		if (Object.is(original, scheduleOnRN)) {
			return (remoteFunction: AnyFunction, ...args: unknown[]) => {
				const copiedArguments = JSON.parse(JSON.stringify(args));
				this.queuedCalls.push(() => this.remoteFunctions.get(remoteFunction)?.(...copiedArguments));
			};
		}
		if (original.__initData) {
			const worklet = runInContext(`(${original.__initData.code}\n)`, this.context);
			return worklet.bind({ __closure: this.copyValue(original.__closure) });
		}
		const remoteFunction = () => {
			throw new Error(`Non-worklet function "${original.name}" was called on the frame thread`);
		};
		this.remoteFunctions.set(remoteFunction, original);
		return remoteFunction;
	}
}
