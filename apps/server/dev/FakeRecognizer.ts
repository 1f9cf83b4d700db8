import type {
  LabelScore,
  PlateRecognition,
  Recognizer,
  TextRecognition,
} from '../src/scan/recognizer';

/** Returns `candidates` and `text` for every photo. */
export class FakeRecognizer implements Recognizer {
  candidates: LabelScore[] = [
    { name: 'Char siu', confidence: 0.82 },
    { name: 'White rice', confidence: 0.16 },
  ];
  text = 'Ingredients: water, sugar, fructose syrup';

  async recognizePlate(): Promise<PlateRecognition> {
    return { candidates: this.candidates };
  }

  async recognizeText(): Promise<TextRecognition> {
    return { text: this.text };
  }

  async close(): Promise<void> {}
}
