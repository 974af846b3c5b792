import { titleEditSchema } from '../../domain/library/titleEdit';

const toFieldText = (number) => String(number ?? '');
const toNumber = (text) => (text.trim() === '' ? null : Number(text));

/** Returns the form's fields for a title, with the numbers of the episode that `file` holds, if any. */
export function getInitialFields(detail, file) {
  const episode = detail.seasons
    .flatMap(({ episodes }) => episodes)
    .find(({ files }) => files.some(({ id }) => id === file?.id));
  return {
    kind: detail.kind === 'extra' ? 'video' : detail.kind,
    name: detail.name,
    year: toFieldText(detail.year),
    seasonNumber: toFieldText(episode?.seasonNumber),
    episodeNumber: toFieldText(episode?.episodeNumber),
  };
}

/** Returns `{ edit }` for valid fields, and otherwise `{ errors }` with a message per field name. */
export function parseFields({ kind, name, year, seasonNumber, episodeNumber }) {
  const numbers =
    kind === 'series' ? { seasonNumber: toNumber(seasonNumber), episodeNumber: toNumber(episodeNumber) } : {};
  const { data, error } = titleEditSchema.safeParse({ kind, name, year: toNumber(year), ...numbers });
  return error
    ? { errors: Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message])) }
    : { edit: data };
}
