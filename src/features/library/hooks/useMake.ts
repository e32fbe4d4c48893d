import type { Make } from "@/domain/library/makes";
import { useSearchIndexStore } from "@/stores/StoresContext";

/** The index is loaded by then, because every row that opens a make or a model comes from it. */
export function useMake(makeName: string): Make {
	const index = useSearchIndexStore((state) => state.index);
	const make = index?.makes.find((candidate) => candidate.make === makeName);
	if (make === undefined) throw new Error(`makeName "${makeName}" is not in the search index`);
	return make;
}
