import type { en } from "../en";

export const result: typeof en.result = {
	scannedAt: "Scanné\u00A0: {{day}}, {{time}}",
	typedAt: "Saisi\u00A0: {{day}}, {{time}}",
	serialNotRead: "Non lue",
	correctSerial: "Corriger la référence",
	copySerial: "Copier la réf.",
	copied: "Copié",
	copyFailed: "Copie impossible. Réessayez.",
	scanAgain: "Rescanner",
	share: "Partager",
	shareFailed: "Partage impossible. Réessayez.",
	shareFooter: "Benchtag, base {{version}}",
	evidence: {
		oemNumber: "Réf. OEM conforme à l’étiquette",
		family: "Famille conforme à l’étiquette",
		oemNumberAndFamily: "Réf. OEM et famille conformes à l’étiquette",
	},
	cautions: {
		notOnFile: "Cette référence n’est pas dans la base.",
		notIdentified: "Le calculateur exact n’est pas identifié.",
		familyOnly:
			"La compatibilité des outils est typique de la famille, non confirmée pour cette référence.",
		familyConflict: "L’étiquette scannée indique une autre famille\u00A0: {{familyId}}.",
		readAs: "La caméra a lu {{serial}}.",
		suggested: "Vérifiez la référence sur l’étiquette avant de vous connecter.",
	},
	vehicles: "Véhicules",
	familyVehicles: "Véhicules avec cette famille",
	noVehicles: "Aucun véhicule dans la base",
	noVehiclesDescription: "Aucune source ne relie un calculateur de cette famille à un véhicule.",
	moreVehicles: "+ {{omittedCount}} de plus",
	horsepower: "{{horsepower}} ch",
	oemNumbers: "Références OEM",
	addNote: "Ajouter une note",
	editNoteHint: "Modifie la note de ce scan",
	unitWithSerial: "Un calculateur porte cette référence",
	noUnitOnFile: "Aucun calculateur trouvé",
	noUnitMatched: "Aucun calculateur identifié",
	missingUnitCauses: {
		unmatched:
			"Ce scan n’a pas confirmé le calculateur qui porte cette référence. Vérifiez les chiffres sur l’étiquette.",
		notOnFile:
			"Vérifiez les chiffres sur l’étiquette. Si elle indique aussi une famille, comme EDC17C46, cadrez-la également.",
		notEcuSerial:
			"Ce n’est pas la référence d’un calculateur Bosch. Cherchez près du nom Bosch un numéro commençant par 0\u00A0281, 0\u00A0261 ou 0\u00A0280.",
		incompleteSerial:
			"La référence n’a pas pu être lue en entier. Essuyez l’étiquette et scannez à nouveau, ou saisissez la référence.",
		removed:
			"Une mise à jour de la base a retiré la fiche de ce scan. Ses outils et véhicules ne sont plus affichés.",
	},
	searchByFamily: "Chercher la famille dans le catalogue",
	labelText: "Texte de l’étiquette",
	sources: {
		description:
			"Benchtag ne teste aucun outil. Vérifiez le mode dans la liste de votre outil avant de vous connecter.",
		modesHeading: "Modes de connexion",
		modes: {
			obd: "Par la prise de diagnostic. Le calculateur reste dans le véhicule.",
			bench: "Déposé, boîtier fermé. Le branchement se fait sur le connecteur.",
			boot: "Boîtier ouvert, sur le circuit imprimé. Le mode le plus risqué.",
		},
		sourcesHeading: "Sources de ce tableau",
		evidenceTypes: {
			maker_list: "Indiqué dans la liste du fabricant de l’outil.",
			dealer_list: "Indiqué dans la liste publiée par un préparateur.",
			vehicle_list: "Déduit\u00A0: l’outil liste des véhicules équipés de cette famille.",
			predecessor_tool: "Déduit du KESSv2 et du K-TAG, que le KESS3 remplace.",
			obd_only_tool:
				"Selon un préparateur, cet outil ne fonctionne que par OBD. Rien n’est connu pour ce calculateur.",
			none: "Aucune source ne couvre ce calculateur.",
		},
		statesHeading: "Sens des cases",
		states: {
			yes: "Une source indique ce mode.",
			likely: "Déduit d’une liste voisine, non indiqué.",
			no: "Une source exclut ce mode.",
			unknown: "Aucune indication. Cela peut fonctionner.",
		},
	},
};
