export const scan = {
  title: 'Scan',
  modeLabel: 'What to scan',
  modes: {
    plate: 'Food or barcode',
    ingredients: 'Ingredient list',
  },
  hints: {
    plate: 'Fill the frame with one dish, or point at a barcode.',
    ingredients: 'Fit the whole list in the frame, with its heading.',
  },
  privacy: 'The photo is sent to our server and is not kept.',
  torch: 'Light',
  takePhoto: 'Take photo',
  choosePhoto: 'Choose a photo',
  scanning: 'Checking your photo…',
  scanAgain: 'Scan again',
  scanIngredients: 'Scan the ingredient list',
  search: 'Search by name',
  offlineBarcodes: 'Barcodes still work offline.',
  permission: {
    pending: 'Waiting for camera access…',
    title: 'Camera access is off',
    message:
      'To scan food and barcodes, allow the camera in your phone’s settings. You can also choose a photo you already have.',
    openSettings: 'Open settings',
  },
  candidates: {
    title: 'Is it one of these?',
    singleTitle: 'Is this your food?',
    hint: 'Suggestions from a photo can be wrong. Tap a food to confirm it.',
    confidence: '{{percent, number}}%\u00a0confidence',
  },
  package: {
    title: 'Ingredient list',
    noVerdict: 'Not enough to tell',
    estimated: 'Estimated from the ingredients and their order, not measured.',
    unknownMainIngredient: 'A main ingredient was not recognised.',
    missingHeading:
      'The start of an ingredient list was not found. Include the word “Ingredients” in the photo.',
    contains: 'Contains',
    causes: 'Because of',
    unmatched: 'Not recognised',
    unmatchedHint: 'These do not count towards the verdict.',
    readText: 'Text that was read',
    readTextHint: 'Compare it with the package. If it differs, scan again.',
    mainFoods: 'Main ingredients',
  },
  flags: {
    addedFructose: 'Added fructose',
    fructoseRichSweetener: 'Fructose-rich sweetener',
    alcohol: 'Alcohol',
    yeastExtract: 'Yeast extract',
    organMeat: 'Organ meat',
    anchovyOrSardine: 'Anchovy or sardine',
    shellfish: 'Shellfish',
    nucleotideAdditive: 'Purine-based flavour enhancer',
  },
  failures: {
    noMatch: {
      title: "Couldn't recognise this food",
      message:
        'Photos work best with one cooked dish in good light. For drinks, fruit or plain fish, search by name.',
    },
    noText: {
      title: 'Couldn’t read this label',
      message: 'Move closer, hold the package flat and avoid glare.',
    },
    unknownBarcode: {
      title: 'Barcode not found',
      message: 'Take a photo of the ingredient list instead.',
    },
    offline: {
      title: 'Scan needs a connection — search instead',
      message: 'The server could not be reached. Search and barcodes work offline.',
    },
    timeout: {
      title: 'The scan took too long',
      message: 'Check your connection and scan again, or search by name.',
    },
    serverError: {
      title: 'Scan isn’t working right now',
      message: 'Try again in a moment, or search by name.',
    },
    scanLimitReached: {
      title: 'Daily scan limit reached',
      message: 'You can scan photos again within 24 hours. Search and barcodes still work.',
    },
    cameraError: {
      title: 'The camera isn’t available',
      message: 'Close other apps that use it and scan again, or choose a photo you already have.',
    },
    unreadablePhoto: {
      title: 'Couldn’t open this photo',
      message: 'Choose another photo or take a new one.',
    },
  },
};
