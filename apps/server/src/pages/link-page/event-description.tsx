import { splitTextLinks } from '@potluck/domain/text-links';

export function EventDescription({ description }: { description: string }) {
  if (!description) return null;
  return (
    <p class="description" dir="auto">
      {splitTextLinks(description).map(({ text, url }) =>
        url ? (
          <a href={url} rel="nofollow noreferrer">
            {text}
          </a>
        ) : (
          text
        ),
      )}
    </p>
  );
}
