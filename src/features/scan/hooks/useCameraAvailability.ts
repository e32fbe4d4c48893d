import { useEffect, useState } from "react";
import type { LensCapabilities } from "@/services/frameSource";
import { useServices } from "@/services/ServicesContext";

/** Lists the lenses and tracks camera failure. `lenses` is empty until the list has loaded. */
export function useCameraAvailability() {
	const { frameSource } = useServices();
	const [lenses, setLenses] = useState<LensCapabilities[]>([]);
	const [hasFailed, setHasFailed] = useState(false);

	useEffect(() => {
		if (hasFailed) return;
		frameSource
			.listLenses()
			.then((presentLenses) => {
				setLenses(presentLenses);
				if (presentLenses.length === 0) setHasFailed(true);
			})
			.catch(() => setHasFailed(true));
	}, [frameSource, hasFailed]);

	return {
		lenses,
		hasFailed,
		reportFailure: () => setHasFailed(true),
		retryCamera: () => setHasFailed(false),
	};
}
