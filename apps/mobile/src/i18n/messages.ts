import type { en } from './locales/en';

/** English defines the keys, so a key that is missing from another locale is a type error. */
export type Messages = typeof en;

type OmitSingular<Tree> = {
  [Key in keyof Tree as Key extends `${string}_one` ? never : Key]: OmitSingular<Tree[Key]>;
};

/** Chinese has only the plural category `other`. */
export type ChineseMessages = OmitSingular<Messages>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}
