import type { en } from './en';

type WithAnyText<Resource> = {
  [Key in keyof Resource]: Resource[Key] extends string
    ? string
    : WithAnyText<Resource[Key]>;
};

/** The keys of one English area, so that a missing or extra key in another language fails tsc. */
export type Translation<Area extends keyof typeof en> = WithAnyText<
  (typeof en)[Area]
>;
