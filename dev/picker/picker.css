.picker-page {
	display: flex;
	flex: 1;
	align-items: flex-start;
	justify-content: center;
	gap: 40px;
	padding: 24px;
	overflow: auto;
	background: #e4e4df;
	color: #0e0e10;
	font-family: Geist_400Regular, sans-serif;
	font-size: 13px;
}

.phone-frame {
	position: sticky;
	top: 0;
	flex: none;
	overflow: clip;
	background: #1c1d1f;
	box-shadow:
		0 0 0 7px #0e0e10,
		0 18px 44px rgb(14 14 16 / 30%);
}

.phone-frame iframe {
	border: 0;
	transform-origin: top left;
}

.picker {
	display: grid;
	flex: 0 1 720px;
	gap: 12px;
}

.picker header {
	display: flex;
	align-items: center;
	justify-content: space-between;
	gap: 16px;
}

.picker :is(h1, h2) {
	margin: 0;
	font-family: Geist_600SemiBold, sans-serif;
	font-weight: normal;
	letter-spacing: -0.02em;
}

.picker p {
	margin: 2px 0 0;
	color: #5c5c63;
}

.picker section {
	padding: 14px 18px 16px;
	border-radius: 18px;
	background: #f6f6f4;
}

.picker :is(fieldset, dl) {
	display: grid;
	grid-template-columns: 124px 1fr;
	align-items: baseline;
	gap: 6px;
	margin: 12px 0 0;
	padding: 0;
	border: 0;
}

/* A floated legend takes part in its fieldset's grid. */
.picker :is(legend, dt) {
	float: left;
	padding: 0;
	color: #66666d;
	font-family: GeistMono_400Regular, monospace;
	font-size: 11px;
	letter-spacing: 0.06em;
	text-transform: uppercase;
}

.picker fieldset div {
	display: flex;
	flex-wrap: wrap;
	gap: 5px;
}

.picker dd {
	margin: 0;
	white-space: pre-wrap;
}

.picker button {
	padding: 5px 11px;
	border: 1px solid #d9d9d4;
	border-radius: 15px;
	background: white;
	color: inherit;
	font: inherit;
	white-space: nowrap;
	cursor: pointer;
}

.picker button:hover {
	border-color: #2a44ff;
}

.picker button[aria-pressed="true"] {
	border-color: #2a44ff;
	background: #2a44ff;
	color: white;
}

@media (max-width: 800px) {
	.picker-page {
		flex-wrap: wrap;
	}

	.phone-frame {
		position: static;
	}
}
