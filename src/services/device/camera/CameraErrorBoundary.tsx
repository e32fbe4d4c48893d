import { Component, type ReactNode } from "react";

type CameraErrorBoundaryProps = { onError: (error: Error) => void; children: ReactNode };

/**
 * The libraries' hooks create native objects during render, and throw when that fails. Without this
 * boundary the error would replace the whole app, including typed entry.
 */
export class CameraErrorBoundary extends Component<CameraErrorBoundaryProps> {
	override state = { hasError: false };

	static getDerivedStateFromError() {
		return { hasError: true };
	}

	override componentDidCatch(error: Error) {
		this.props.onError(error);
	}

	override render() {
		return this.state.hasError ? null : this.props.children;
	}
}
