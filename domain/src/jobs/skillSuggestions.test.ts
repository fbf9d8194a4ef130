import { buildTestCatalogue } from '../../tests/jobBuilders';
import { findCommonSpelling, suggestSkills } from './skillSuggestions';

function buildSkillCatalogue(...skillLists) {
  return buildTestCatalogue(skillLists.map((primarySkills) => ({ primarySkills })));
}

function suggestNames(catalogue, text, heldNames = []) {
  return suggestSkills(catalogue, text, heldNames).map(({ name }) => name);
}

describe('suggestSkills with text', () => {
  it.each([
    ['js', 'JavaScript'],
    ['nodejs', 'Node.js'],
    ['node js', 'Node.js'],
    ['dotnet', '.NET'],
    ['.', '.NET'],
    ['c', 'C'],
    ['c#', 'C#'],
    ['c+', 'C++'],
    ['r', 'R'],
    ['gen-ai', 'Generative AI'],
  ])('offers for %s first %s', (text, expectedName) => {
    const catalogue = buildSkillCatalogue(['JavaScript', 'Node.js', '.NET', 'C', 'C#', 'C++', 'R', 'Generative AI']);

    expect(suggestNames(catalogue, text)[0]).toBe(expectedName);
  });

  it('orders equal kinds of match by frequency', () => {
    const catalogue = buildSkillCatalogue(['PySpark', 'Python'], ['Python']);

    expect(suggestNames(catalogue, 'py')).toEqual(['Python', 'PySpark']);
  });

  it('puts a prefix before a more frequent substring', () => {
    const catalogue = buildSkillCatalogue(['NumPy', 'Python'], ['NumPy']);

    expect(suggestNames(catalogue, 'py')).toEqual(['Python', 'NumPy']);
  });

  it('uses the most common capitalisation', () => {
    expect(suggestNames(buildSkillCatalogue(['DBT'], ['dbt'], ['dbt']), 'db')).toEqual(['dbt']);
  });

  it('counts a job that repeats a skill once', () => {
    const catalogue = buildSkillCatalogue(['SQL', 'sql'], ['SQL']);

    expect(suggestSkills(catalogue, 'sql', [])).toEqual([{ name: 'SQL', jobCount: 2 }]);
  });

  it('offers only the most common of the spacing variants', () => {
    const catalogue = buildSkillCatalogue(['Gen AI'], ['Gen AI'], ['GenAI'], ['Gen-AI']);

    expect(suggestNames(catalogue, 'genai')).toEqual(['Gen AI']);
  });

  it('omits held skills', () => {
    expect(suggestNames(buildSkillCatalogue(['Java', 'JavaScript']), 'java', ['JAVA'])).toEqual(['JavaScript']);
  });
});

describe('suggestSkills without text', () => {
  const catalogue = buildSkillCatalogue(['Excel'], ['Excel'], ['React', 'CSS']);

  it('starts a candidate without skills on the most frequent ones', () => {
    expect(suggestNames(catalogue, '')).toEqual(['Excel', 'CSS', 'React']);
  });

  it('prefers skills that jobs list beside the held ones', () => {
    expect(suggestNames(catalogue, '', ['React'])).toEqual(['CSS', 'Excel']);
  });

  it('starts with the common spelling of a held skill', () => {
    expect(suggestNames(buildSkillCatalogue(['Excel', 'Power BI'], ['Excel']), '', ['PowerBI'])[0]).toBe('Power BI');
  });

  it('omits job titles, requirements and generic words', () => {
    const untidyCatalogue = buildSkillCatalogue(['Data Analyst', '5+ years of experience', 'Data', 'SQL']);

    expect(suggestNames(untidyCatalogue, '')).toEqual(['SQL']);
  });
});

describe('findCommonSpelling', () => {
  const catalogue = buildSkillCatalogue(['Power BI', 'C++'], ['Power BI'], ['PowerBI']);

  it('returns the spelling that most jobs use', () => {
    expect(findCommonSpelling(catalogue, 'powerbi')).toMatchObject({ name: 'Power BI', jobCount: 2 });
  });

  it.each(['power bi', 'C', 'Cobol', ''])('returns null for "%s"', (skillName) => {
    expect(findCommonSpelling(catalogue, skillName)).toBeNull();
  });
});
