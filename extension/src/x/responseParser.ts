import { z } from 'zod/mini';

import type { Schemas } from '@/services/api/types';

import { type Post, removeDuplicatePosts } from './posts';
import { findValues } from '../services/findValues';

const namesSchema = z.partial(z.object({ name: z.string(), screen_name: z.string() }));
const userSchema = z.partial(z.object({ core: namesSchema, legacy: namesSchema }));
const referenceSchema = z.partial(z.object({ result: z.unknown() }));
const entitiesSchema = z.partial(
    z.object({
        urls: z.array(z.object({ url: z.string(), expanded_url: z.optional(z.string()) })),
        media: z.array(z.object({ url: z.string(), media_url_https: z.string() })),
    }),
);
const legacySchema = z.partial(
    z.object({
        full_text: z.string(),
        in_reply_to_status_id_str: z.string(),
        entities: entitiesSchema,
        extended_entities: entitiesSchema,
        retweeted_status_result: referenceSchema,
    }),
);
const longTextSchema = z.object({ text: z.string(), entity_set: z.optional(entitiesSchema) });
const tweetSchema = z.object({
    rest_id: z.string(),
    core: z.object({ user_results: z.object({ result: userSchema }) }),
    legacy: z.optional(legacySchema),
    details: z.optional(z.partial(z.object({ full_text: z.string() }))),
    note_tweet: z.optional(z.object({ note_tweet_results: z.object({ result: longTextSchema }) })),
    quoted_status_result: z.optional(referenceSchema),
});
const visibilityWrapperSchema = z.object({ tweet: tweetSchema });

type Tweet = z.infer<typeof tweetSchema>;

/** Returns the available posts in a GraphQL `response`. A repost resolves to its original. */
export function parseResponsePosts(response: unknown): Post[] {
    const posts = findValues(response, 'tweet_results').flatMap((reference) => {
        const outerTweet = parseTweet(reference);
        const tweet = parseTweet(outerTweet?.legacy?.retweeted_status_result) ?? outerTweet;
        if (!tweet) return [];
        const quote = parseTweet(tweet.quoted_status_result);
        const content = { ...getContent(tweet), quotedPost: quote && getContent(quote) };
        return { id: tweet.rest_id, parentId: tweet.legacy?.in_reply_to_status_id_str, content };
    });
    return removeDuplicatePosts(posts);
}

function parseTweet(reference: unknown): Tweet | undefined {
    const result = referenceSchema.safeParse(reference).data?.result;
    return (
        tweetSchema.safeParse(result).data ?? visibilityWrapperSchema.safeParse(result).data?.tweet
    );
}

function getContent({ core, legacy, details, note_tweet }: Tweet): Schemas['CapturedQuote'] {
    const user = core.user_results.result;
    const longText = note_tweet?.note_tweet_results.result;
    const media = legacy?.extended_entities?.media ?? legacy?.entities?.media ?? [];
    let text = longText?.text ?? unescapeText(details?.full_text ?? legacy?.full_text ?? '');
    for (const link of (longText?.entity_set ?? legacy?.entities)?.urls ?? []) {
        text = text.replaceAll(link.url, () => link.expanded_url ?? link.url);
    }
    for (const { url } of media) text = text.replaceAll(url, '');
    return {
        text: text.trim(),
        authorName: user.core?.name ?? user.legacy?.name,
        // X resolves /i/status/<id> for any author.
        authorHandle: user.core?.screen_name ?? user.legacy?.screen_name ?? 'i',
        imageUrls: media.map((attachment) => attachment.media_url_https),
    };
}

/** X escapes exactly these three characters in `full_text`. */
function unescapeText(text: string): string {
    return text.replaceAll('&lt;', '<').replaceAll('&gt;', '>').replaceAll('&amp;', '&');
}
