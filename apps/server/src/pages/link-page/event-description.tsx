import { tokenize } from 'linkifyjs';

const WEB_URL_PATTERN = /^https?:\/\//i;

export function EventDescription({ description }: { description: string }) {
  if (!description) return null;
  return (
    <p class="description" dir="auto">
      {tokenize(description).map((token) =>
        token.isLink && WEB_URL_PATTERN.test(token.toHref('https')) ? (
          <a href={token.toHref('https')} rel="nofollow noreferrer">
            {token.toString()}
          </a>
        ) : (
          token.toString()
        ),
      )}
    </p>
  );
}
