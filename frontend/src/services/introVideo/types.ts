export type IntroVideoServices = object;
