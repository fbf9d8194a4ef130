import escapeHtml from 'escape-html';
import {
  formatEducationPeriod,
  formatExperiencePeriod,
  formatPhoneNumber,
  listEducation,
  listExperience,
  listSkills,
} from '../../profile';
import type { ProfileFields, Skill } from '../../records';
import { RESUME_STYLES } from './resumeStyles';

const BULLET_PATTERN = /^\s*[•*-]\s+/;

function renderHeader({ fullName, headline, email, phone, city }: ProfileFields): string {
  const contactDetails = [city, email, formatPhoneNumber(phone)].filter(Boolean);
  return `<header>
    <h1>${escapeHtml(fullName)}</h1>
    <p class="headline">${escapeHtml(headline)}</p>
    <div class="contact">${contactDetails.map((detail) => `<p>${escapeHtml(detail)}</p>`).join('')}</div>
  </header>`;
}

function renderDescriptionLine(line: string): string {
  const text = escapeHtml(line.replace(BULLET_PATTERN, ''));
  return BULLET_PATTERN.test(line) ? `<p class="bullet">${text}</p>` : `<p>${text}</p>`;
}

function renderEntry(title: string, organization: string, period: string, description = ''): string {
  const descriptionHtml = description.split('\n').map(renderDescriptionLine).join('');
  return `<article>
    <div class="entry-heading">
      <div class="title-row"><h3>${escapeHtml(title)}</h3><p class="period">${escapeHtml(period)}</p></div>
      <p class="organization">${escapeHtml(organization)}</p>
    </div>
    ${description === '' ? '' : `<div class="description">${descriptionHtml}</div>`}
  </article>`;
}

function renderSkillRow(label: string, skills: Skill[]): string {
  if (skills.length === 0) return '';
  return `<div class="skill-row"><b>${label}</b><p>${skills.map(({ name }) => escapeHtml(name)).join(', ')}</p></div>`;
}

function renderSection(heading: string, htmlParts: string[]): string {
  const contentHtml = htmlParts.join('');
  return contentHtml === '' ? '' : `<section><h2>${heading}</h2>${contentHtml}</section>`;
}

/** Returns a self-contained document for printing. Salary is a separate record, so it cannot appear here. */
export function renderResumeHtml(profile: ProfileFields): string {
  const skillRows = [
    renderSkillRow('Core', listSkills(profile, 'primary')),
    renderSkillRow('Additional', listSkills(profile, 'secondary')),
  ];
  const roles = listExperience(profile).map((entry) =>
    renderEntry(entry.role, entry.company, formatExperiencePeriod(entry), entry.description),
  );
  const qualifications = listEducation(profile).map((entry) =>
    renderEntry(entry.qualification, entry.institution, formatEducationPeriod(entry)),
  );
  return `<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(profile.fullName)}</title>
    <style>${RESUME_STYLES}</style>
  </head>
  <body>
    ${renderHeader(profile)}
    ${renderSection('Skills', skillRows)}
    ${renderSection('Experience', roles)}
    ${renderSection('Education', qualifications)}
  </body>
</html>`;
}
