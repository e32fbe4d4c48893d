// Text lines of labels. Each has the same outcome in the fixture catalog and the bundled catalog.
export const EXACT_LABEL = ["BOSCH", "0 281 012 345"];
export const PETROL_LABEL = ["BOSCH", "0 261 S04 390"];
export const NEAR_MISS_LABEL = ["BOSCH", "0 281 012 845"];
export const FAMILY_ONLY_LABEL = ["BOSCH", "0 281 039 774", "EDC17C46"];
export const NOT_FOUND_LABEL = ["BOSCH", "0 281 039 774", "Made in Hungary"];
