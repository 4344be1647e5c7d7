const en = {
  spotTypes: {
    bench: 'Bench',
    table: 'Picnic table',
    viewpoint: 'Viewpoint',
    fountain: 'Drinking fountain',
    toilet: 'Toilet',
    bin: 'Waste bin',
  },
  amenities: { toilet: 'Toilet', fountain: 'Water', bin: 'Bin' },
  features: {
    shaded: 'Shaded',
    sunny: 'Sunny',
    wheelchairAccessible: 'Wheelchair accessible',
    parkingNearby: 'Parking nearby',
    niceView: 'Nice view',
    calm: 'Calm',
    covered: 'Covered',
  },
  details: {
    backrest: { yes: 'Backrest', no: 'No backrest' },
    fee: { yes: 'Paid', no: 'Free' },
    changingTable: { yes: 'Changing table', no: 'No changing table' },
  },
};

const de: typeof en = {
  spotTypes: {
    bench: 'Bank',
    table: 'Picknicktisch',
    viewpoint: 'Aussicht',
    fountain: 'Trinkbrunnen',
    toilet: 'Toilette',
    bin: 'Mülleimer',
  },
  amenities: { toilet: 'WC', fountain: 'Wasser', bin: 'Müll' },
  features: {
    shaded: 'Schattig',
    sunny: 'Sonnig',
    wheelchairAccessible: 'Für Rollstühle',
    parkingNearby: 'Parkplatz nah',
    niceView: 'Schöne Aussicht',
    calm: 'Ruhig',
    covered: 'Überdacht',
  },
  details: {
    backrest: { yes: 'Mit Lehne', no: 'Ohne Lehne' },
    fee: { yes: 'Kostenpflichtig', no: 'Kostenlos' },
    changingTable: { yes: 'Wickeltisch', no: 'Kein Wickeltisch' },
  },
};

const fr: typeof en = {
  spotTypes: {
    bench: 'Banc',
    table: 'Table de pique-nique',
    viewpoint: 'Point de vue',
    fountain: 'Fontaine à boire',
    toilet: 'Toilettes',
    bin: 'Poubelle',
  },
  amenities: { toilet: 'WC', fountain: 'Eau', bin: 'Poubelle' },
  features: {
    shaded: 'Ombragé',
    sunny: 'Ensoleillé',
    wheelchairAccessible: 'Accessible en fauteuil',
    parkingNearby: 'Parking proche',
    niceView: 'Belle vue',
    calm: 'Calme',
    covered: 'Abrité',
  },
  details: {
    backrest: { yes: 'Avec dossier', no: 'Sans dossier' },
    fee: { yes: 'Payant', no: 'Gratuit' },
    changingTable: { yes: 'Table à langer', no: 'Sans table à langer' },
  },
};

/** The words that describe a spot, in the app and on its web page. `de` and `fr` are model-written. */
export const SPOT_LABELS = { en, de, fr };
