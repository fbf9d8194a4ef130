/** Each group lists the variant keys of one skill. Aliases affect autocomplete only, never the score. */
const ALIAS_GROUPS = [
  ['javascript', 'js'],
  ['typescript', 'ts'],
  ['nodejs', 'node'],
  ['react', 'reactjs'],
  ['vue', 'vuejs'],
  ['go', 'golang'],
  ['c#', 'csharp'],
  ['c++', 'cpp'],
  ['net', 'dotnet'],
  ['postgresql', 'postgres'],
  ['kubernetes', 'k8s'],
  ['aws', 'amazonwebservices'],
  ['gcp', 'googlecloud', 'googlecloudplatform'],
  ['excel', 'msexcel', 'microsoftexcel'],
  ['artificialintelligence', 'ai'],
  ['generativeai', 'genai'],
  ['machinelearning', 'ml'],
  ['naturallanguageprocessing', 'nlp'],
  ['qualityassurance', 'qa'],
  ['searchengineoptimization', 'searchengineoptimisation', 'seo'],
];

/** The result includes `variantKey` itself. */
export function getAliasKeys(variantKey: string): readonly string[] {
  return ALIAS_GROUPS.find((group) => group.includes(variantKey)) ?? [variantKey];
}
