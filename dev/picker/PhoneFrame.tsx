import { useWindowDimensions } from "react-native";
import type { Phone } from "../launchOptions";

const PAGE_MARGIN_PX = 24;

/** An iframe gives the app a phone's window dimensions. It is scaled down to fit a short window. */
export function PhoneFrame({ phone, url }: { phone: Phone; url: string }) {
	const windowHeight = useWindowDimensions().height;
	const scale = Math.min(1, (windowHeight - 2 * PAGE_MARGIN_PX) / phone.height);
	return (
		<div
			className="phone-frame"
			style={{
				width: phone.width * scale,
				height: phone.height * scale,
				borderRadius: (phone.bottomInset > 0 ? 44 : 6) * scale,
			}}
		>
			<iframe
				title="Benchtag"
				src={url}
				width={phone.width}
				height={phone.height}
				style={{ scale: String(scale) }}
			/>
		</div>
	);
}
