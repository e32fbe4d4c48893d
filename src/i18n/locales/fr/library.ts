import type { en } from "../en";

export const library: typeof en.library = {
	browseBy: "Parcourir par",
	segments: { ecu: "ECU", vehicle: "Véhicule", tool: "Outil" },
	placeholders: {
		ecu: "Référence ou famille",
		vehicle: "Marque, modèle ou moteur",
		tool: "Filtrer les calculateurs",
	},
	sections: { makes: "Marques", models: "Modèles", families: "Familles", units: "Calculateurs" },
	sortOrders: { families: "Par taille", units: "Par référence" },
	itemCount: "{{itemCount, number}}",
	unitCount_one: "{{count, number}} calculateur",
	unitCount_other: "{{count, number}} calculateurs",
	modelCount_one: "{{count, number}} modèle",
	modelCount_other: "{{count, number}} modèles",
	otherVehicles: "+{{vehicleCount}}\u00A0de\u00A0plus",
	preparingSearch: "Préparation de la recherche…",
	searchUnavailable: "Recherche indisponible",
	searchUnavailableDescription:
		"L’index de recherche n’a pas pu être chargé. Le scan et la saisie d’une référence fonctionnent toujours.",
	noMatchesHints: {
		ecu: "La base couvre les calculateurs moteur Bosch. Essayez une référence Bosch, une famille ou une référence OEM.",
		vehicle:
			"Pour beaucoup de calculateurs, seule la marque est connue. Essayez moins de mots, ou la référence de l’étiquette.",
		tool: "Un calculateur absent ici peut tout de même fonctionner. Cherchez-le sous ECU pour voir ce qui est connu.",
	},
	noUnits: "Aucun calculateur dans la base",
	unknownModel: "Modèle inconnu",
	unknownModelDescription: "Les sources ne citent que la marque",
	otherUnits: "Autres calculateurs",
	unknownGeneration: "Génération inconnue",
	tool: {
		toolLabel: "Outil de reprogrammation",
		modeLabel: "Mode de connexion",
		noUnitsUnknown:
			"Aucune source ne cite de calculateur pour {{tool}} en mode {{mode}}. C’est inconnu, pas exclu\u00A0: consultez la liste de votre outil.",
		noUnitsUnsupported:
			"Les sources excluent le mode {{mode}} avec {{tool}} pour tous les calculateurs. Essayez un autre outil ou un autre mode.",
		noUnitsMixed:
			"Les sources excluent le mode {{mode}} avec {{tool}} pour {{unsupportedUnits}}. Pour les autres, c’est inconnu, pas exclu. Essayez un autre outil ou un autre mode.",
	},
	family: {
		series: "Série",
		aliases: "Autre nom",
		usedBy: "Utilisée par",
		typicalSupport:
			"La compatibilité des outils est typique de la famille. Un calculateur donné peut différer.",
		noUnitsDescription: "La famille est connue, mais aucune de ses références.",
	},
};
