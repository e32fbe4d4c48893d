import { Component, type ReactNode } from "react";
import { UnexpectedErrorScreen } from "./UnexpectedErrorScreen";

type ErrorBoundaryState = { errorMessage: string | null };

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
	state: ErrorBoundaryState = { errorMessage: null };

	static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
		return { errorMessage: String(error) };
	}

	render() {
		const { errorMessage } = this.state;
		if (errorMessage === null) return this.props.children;
		return (
			<UnexpectedErrorScreen
				errorMessage={errorMessage}
				onRestart={() => this.setState({ errorMessage: null })}
			/>
		);
	}
}
