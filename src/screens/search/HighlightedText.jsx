import { Text } from '../../components';
import { splitByMatches } from '../../domain/search/searchTerms';

/** Text in which the matches of the query's `terms` have the accent colour. */
export function HighlightedText({ text, terms, variant, ...textProps }) {
  return (
    <Text variant={variant} {...textProps}>
      {splitByMatches(text, terms).map((run, index) =>
        run.isMatch ? (
          <Text key={index} variant={variant} color="accentText">
            {run.text}
          </Text>
        ) : (
          run.text
        ),
      )}
    </Text>
  );
}
