export const scan = {
	mode: "Scan mode",
	shortModes: {
		auto: "Auto",
		text: "Text",
		code: "Code",
	},
	lens: "Lens",
	shortLenses: {
		ultraWide: "Ultra",
		wide: "1×",
		tele: "Tele",
	},
	zoomFactor: "{{zoomFactor, number(maximumFractionDigits: 1)}}×",
	torch: "Torch",
	exposure: "Exposure",
	darker: "Darker",
	brighter: "Brighter",
	exposureValue: "{{sign}}{{exposureEv, number(minimumFractionDigits: 1)}} EV",
	confidence: "Confidence",
	openAgain: "Open again",
	status: {
		starting: "Starting the camera…",
		waitingForLabel: "Hold the label in the box",
		waitingForCode: "Hold the code in the box",
		reading: "Reading",
		sameLabel: "Same label",
	},
	hints: {
		lowLight: "Low light. Turn on the torch",
		lowLightWithoutTorch: "Low light. Add more light",
		noBoschLabel: "No Bosch ECU serial in view. Move closer or wipe the label",
		turnPhone: "Label sideways? Turn the phone",
		multipleLabels: "Keep only one label in the box",
		switchToAuto: "This code names no unit. Switch to Auto",
	},
	fallback: {
		undetermined: {
			title: "Scan a Bosch ECU label",
			description:
				"Benchtag needs the camera to read labels. It takes no photos and uploads nothing.",
			action: "Continue",
		},
		denied: {
			title: "Camera access is off",
			description:
				"Without the camera, Benchtag cannot read labels. It takes no photos and uploads nothing.",
			action: "Allow camera",
		},
		blocked: {
			title: "Camera access is off",
			description: "Benchtag reads labels on this phone. It takes no photos and uploads nothing.",
			action: "Open Settings",
		},
		restricted: {
			title: "The camera is restricted",
			description:
				"Screen Time or a company profile blocks the camera on this phone. You can still type the serial.",
			action: "Open Settings",
		},
		failed: {
			title: "The camera is not working",
			description: "Another app may be using it. Close that app and try again, or type the serial.",
			action: "Try again",
		},
	},
};
