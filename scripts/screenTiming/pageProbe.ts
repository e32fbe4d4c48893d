/** The times are those of the page's `performance.now()`. */
type PageProbe = {
	/** The latest click or key press. */
	inputTimeMs: number;
	/** Chromium reports only the tasks of at least 50 ms. */
	longTasks: { startTime: number; duration: number }[];
	/** Resolves after the first frame that shows `text` on the current screen. */
	waitForPaint: (text: string) => Promise<number>;
};

/**
 * Defines `window.pageProbe`. It measures inside the page, because Playwright's own queries are
 * slow under CPU throttling. It is a string, because tsx adds helper calls to compiled functions.
 */
export const PAGE_PROBE_SCRIPT = `{
	const TIMEOUT_MS = 120000;
	const probe = { inputTimeMs: 0, longTasks: [], waitForPaint };
	window.pageProbe = probe;

	for (const type of ["click", "keydown"]) {
		addEventListener(type, (event) => (probe.inputTimeMs = event.timeStamp), true);
	}
	new PerformanceObserver((list) => {
		probe.longTasks.push(...list.getEntries().map((entry) => entry.toJSON()));
	}).observe({ type: "longtask" });

	function isTextVisible(text) {
		const xpath = '//*[text()="' + text + '"][not(ancestor::*[@aria-hidden="true"])]';
		const matches = document.evaluate(xpath, document);
		for (let element; (element = matches.iterateNext()); ) {
			if (element.checkVisibility({ opacityProperty: true })) return true;
		}
		return false;
	}

	async function waitForPaint(text) {
		const deadlineMs = performance.now() + TIMEOUT_MS;
		if (isTextVisible(text)) throw new Error('Text "' + text + '" is visible before the input');
		do {
			if (performance.now() > deadlineMs) throw new Error('Text "' + text + '" did not appear');
			await new Promise(requestAnimationFrame);
		} while (!isTextVisible(text));
		return scheduler.postTask(() => performance.now(), { priority: "user-blocking" });
	}
}`;

declare global {
	interface Window {
		pageProbe: PageProbe;
	}
}
