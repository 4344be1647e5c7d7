import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Handlebars from 'handlebars';

import { resolveServerPath } from '../server-root.ts';

function compileTemplate(name: string): Handlebars.TemplateDelegate<object> {
  const source = readFileSync(resolveServerPath('views', `${name}.hbs`), 'utf8');
  // `strict` throws on a missing field. `preventIndent` leaves multi-line values as they are.
  return Handlebars.compile(source, { strict: true, preventIndent: true });
}

for (const fileName of readdirSync(resolveServerPath('views/partials'))) {
  const { name, ext } = path.parse(fileName);
  if (ext === '.hbs') Handlebars.registerPartial(name, compileTemplate(`partials/${name}`));
}

const TEMPLATES = {
  spotPage: compileTemplate('pages/spot'),
  legalPage: compileTemplate('pages/legal'),
  noticePage: compileTemplate('pages/notice'),
  deletionEmailPage: compileTemplate('pages/deletion-email'),
  deletionCodePage: compileTemplate('pages/deletion-code'),
  codeMail: compileTemplate('mails/code'),
  spotHiddenMail: compileTemplate('mails/spot-hidden'),
};

export type TemplateName = keyof typeof TEMPLATES;

/** Returns HTML in which every value of `context` is escaped. */
export function renderTemplate(name: TemplateName, context: object): string {
  return TEMPLATES[name](context);
}
