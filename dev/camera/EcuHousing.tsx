const BODY = { x: -270, y: -180, width: 540, height: 390, rx: 26 };
const CONNECTOR_XS = [-215, 15];
const SCREW_CENTERS = ["-246 -156", "246 -156", "-246 186", "246 186"];

/** A cast aluminum housing with cooling fins, around the origin. */
export function EcuHousing() {
	return (
		<>
			<linearGradient id="aluminum" x2="1" y2="1">
				<stop stopColor="#B9BBBE" />
				<stop offset="0.5" stopColor="#9C9EA2" />
				<stop offset="1" stopColor="#7C7E83" />
			</linearGradient>
			<pattern id="fins" width="24" height="10" patternUnits="userSpaceOnUse">
				<rect width="7" height="10" opacity="0.17" />
				<rect x="7" width="2" height="10" fill="white" opacity="0.25" />
			</pattern>
			{CONNECTOR_XS.map((x) => (
				<g key={x} transform={`translate(${x} 200)`}>
					<rect width="200" height="74" rx="10" fill="#17181A" />
					<path d="M20 26h160M20 42h160M20 58h160" stroke="#2B2C30" strokeWidth="5" />
				</g>
			))}
			<rect {...BODY} transform="translate(4 9)" opacity="0.35" />
			<rect {...BODY} fill="url(#aluminum)" stroke="#CFD1D4" strokeWidth="2" />
			<rect x="-222" y="-166" width="444" height="362" rx="8" fill="url(#fins)" />
			<rect
				x="-164"
				y="-102"
				width="328"
				height="204"
				rx="14"
				fill="url(#aluminum)"
				stroke="#74767B"
				strokeWidth="1.5"
			/>
			{SCREW_CENTERS.map((center) => (
				<g key={center} transform={`translate(${center})`}>
					<circle r="12" fill="#C9CBCE" stroke="#606267" strokeWidth="3" />
					<path d="M-6 0h12M-3-5 3 5M3-5-3 5" stroke="#46484C" strokeWidth="2.5" />
				</g>
			))}
		</>
	);
}
