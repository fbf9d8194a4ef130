/** Returns every document, at any depth, whose path or fields contain one of `terms` in any letter case. */
export async function findDocumentsContaining(terms) {
  // The SDKs cannot query all collections at once; the REST API can.
  const databasePath = `projects/${process.env.GCLOUD_PROJECT}/databases/(default)`;
  const response = await fetch(`http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${databasePath}/documents:runQuery`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  if (!response.ok) throw new Error(`runQuery returned ${response.status}: ${await response.text()}`);

  const documents = (await response.json()).flatMap(({ document }) => document ?? []);
  return documents
    .map(({ name, fields }) => ({ path: name.replace(`${databasePath}/documents/`, ''), fields }))
    .filter((document) => {
      const text = JSON.stringify(document).toLowerCase();
      return terms.some((term) => text.includes(term.toLowerCase()));
    });
}
