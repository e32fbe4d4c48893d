import type { en } from "../en";

export const catalog: typeof en.catalog = {
	fields: {
		serial: "Référence",
		model: "Modèle",
		type: "Type",
		manufacturer: "Fabricant",
		family: "Famille",
		oemNumber: "Réf. OEM",
		processor: "Processeur",
	},
	fuels: {
		diesel: "ECU diesel",
		petrol: "ECU essence",
		gas: "ECU gaz",
	},
	matchKinds: {
		exact: "Exact",
		suggested: "Suggéré",
		family: "Famille seule",
		manual: "Manuel",
		none: "Introuvable",
	},
	removedUnit: "Calculateur retiré de la base",
	marks: {
		uncertain_one: "le chiffre {{positions}} est incertain",
		uncertain_other: "les chiffres {{positions}} sont incertains",
		differing_one: "le chiffre {{positions}} diffère",
		differing_other: "les chiffres {{positions}} diffèrent",
	},
	toolsHeading: "Outils",
	sourcesAndModes: "Sources et modes de connexion",
	tools: {
		KESS3: "KESS3",
		POWERGATE: "Powergate",
		AUTOTUNER: "Autotuner",
	},
	modes: {
		obd: "OBD",
		bench: "Bench",
		boot: "Boot",
	},
	supportStates: {
		yes: "Oui",
		likely: "Probable",
		no: "Non",
		unknown: "Inconnu",
	},
	evidenceTypes: {
		maker_list: "Liste fabricant",
		dealer_list: "Liste préparateur",
		vehicle_list: "Liste véhicules",
		predecessor_tool: "KESSv2, K-TAG",
		obd_only_tool: "Outil OBD seul",
		none: "Aucune donnée",
	},
	cautions: {
		locked_from_2020:
			"Les calculateurs fabriqués depuis mi-2020 environ peuvent être verrouillés et exiger un déverrouillage. Vérifiez la date sur l’étiquette.",
		tuning_protection:
			"Un calculateur protégé de cette famille peut exiger une lecture en Boot et un patch avant une écriture par OBD.",
	},
	serialForm: {
		typeSerial: "Saisir la réf.",
		help: "La référence Bosch commence par 0\u00A0281, 0\u00A0261 ou 0\u00A0280. Pour la lettre S, tapez\u00A05.",
		lookUp: "Rechercher",
		empty: "Saisissez les 10 chiffres de la référence.",
		invalidLength: "Une référence compte 10 chiffres. Vous en avez saisi {{characterCount}}.",
		invalidCharacter:
			"«\u00A0{{character}}\u00A0» ne fait pas partie d’une référence. Saisissez seulement ses 10 chiffres.",
		unreadCharacter: "Remplacez chaque «\u00A0?\u00A0» par le chiffre de l’étiquette.",
		correctionHelp:
			"Votre saisie remplace la référence de ce scan. Pour la lettre S, tapez\u00A05.",
	},
};
