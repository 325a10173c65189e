// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the account to which the token belongs */
        get: operations["getProfile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Delete the account
         * @description <br/>All sessions and personal tokens end at once. Rows and files are purged a day later.
         */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Email a six-digit sign-in code */
        post: operations["requestCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a sign-in code for a session, creating the account on first use */
        post: operations["verifyCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/apple": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange an Apple identity token for a session, creating the account on first use */
        post: operations["signInWithApple"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/google": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a Google identity token for a session, creating the account on first use */
        post: operations["signInWithGoogle"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Sign out */
        delete: operations["deleteSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/receipt": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Validate the receipt of a purchase or renewal, and extend the subscription */
        post: operations["submitReceipt"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/app-store/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Receive a refund, revocation or renewal from App Store Server Notifications version 2 */
        post: operations["receiveAppleNotification"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items/{id}/content": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the text, transcript and chapters of an item */
        get: operations["getItemContent"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items/{id}/retry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Fetch a failed item or a missing transcript again */
        post: operations["retryItemFetch"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/captures": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Save a rendered page, a video's transcript or a thread */
        post: operations["createCapture"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assets/{name}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a cover or an inline image by its unguessable name */
        get: operations["getAsset"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/csv": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export highlights as CSV */
        get: operations["exportCsv"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/markdown": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export items and highlights as one Markdown file */
        get: operations["exportMarkdown"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/obsidian": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export items and highlights as a zip of Obsidian notes */
        get: operations["exportObsidian"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/notion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the Notion connection and the latest export */
        get: operations["getNotionStatus"];
        put?: never;
        /**
         * Start an export to Notion
         * @description <br/>It adds only what earlier exports to `pageId` have not added.
         */
        post: operations["startNotionExport"];
        /** Stop the running export to Notion */
        delete: operations["cancelNotionExport"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/notion/pages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search the Notion pages that can receive an export */
        get: operations["listNotionPages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/notion/connection": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Store a Notion integration token */
        put: operations["connectNotion"];
        post?: never;
        /** Delete the Notion integration token */
        delete: operations["disconnectNotion"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Add an ePub, PDF or Markdown file
         * @description <br/>A file that is already in the library returns its item with status 200. A refusal has the code<br/>too_large, archive_too_large, markdown_too_large, encrypted_file, drm_protected, corrupt_file,<br/>empty_file or unsupported_file.
         */
        post: operations["uploadFile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items/{id}/file": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the file of an item, whole or by range */
        get: operations["getItemFile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the server reaches its database */
        get: operations["checkHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/configuration": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the sign-in providers and public addresses of this deployment */
        get: operations["getConfiguration"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start an import from a file or a token
         * @description <br/>Poll the job until its state is "preview", then confirm it.
         */
        post: operations["createImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/recent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the latest imports of the last day */
        get: operations["listRecentImports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an import */
        get: operations["getImport"];
        put?: never;
        post?: never;
        /** Discard a previewed import and its upload */
        delete: operations["discardImport"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/{id}/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a previewed import to the library */
        post: operations["confirmImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/kindle-sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the result of the last Kindle sync */
        get: operations["getLastKindleSync"];
        put?: never;
        /** Add books from the Kindle notebook page, skipping duplicates */
        post: operations["syncKindleNotebook"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List items, newest first */
        get: operations["listItems"];
        put?: never;
        /**
         * Save a URL or a book
         * @description <br/>A URL that is already saved returns its item with status 200, restored from Trash if needed.
         */
        post: operations["createItem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an item */
        get: operations["getItem"];
        put?: never;
        post?: never;
        /** Move an item and its highlights to Trash */
        delete: operations["deleteItem"];
        options?: never;
        head?: never;
        /** Edit or restore an item */
        patch: operations["updateItem"];
        trace?: never;
    };
    "/items/{id}/text": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a part of the plain text of an article, transcript or file */
        get: operations["getItemText"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/highlights": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List highlights, newest first */
        get: operations["listHighlights"];
        put?: never;
        /** Create a highlight, which is due for review on the next day */
        post: operations["createHighlight"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/highlights/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a highlight */
        get: operations["getHighlight"];
        put?: never;
        post?: never;
        /** Move a highlight to Trash */
        delete: operations["deleteHighlight"];
        options?: never;
        head?: never;
        /** Edit or restore a highlight */
        patch: operations["updateHighlight"];
        trace?: never;
    };
    "/tags": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List tags, newest first */
        get: operations["listTags"];
        put?: never;
        /**
         * Create a tag
         * @description <br/>A name that exists, in any letter case, returns its tag with status 200.
         */
        post: operations["createTag"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tags/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a tag */
        get: operations["getTag"];
        put?: never;
        post?: never;
        /** Delete a tag */
        delete: operations["deleteTag"];
        options?: never;
        head?: never;
        /**
         * Rename or restore a tag
         * @description <br/>Renaming it to the name of another tag merges it into that tag, which is returned.
         */
        patch: operations["updateTag"];
        trace?: never;
    };
    "/newsletter-inbox": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the number of held newsletters and the blocked senders */
        get: operations["getNewsletterInbox"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocked-senders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Block a sender */
        post: operations["createBlockedSender"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocked-senders/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Unblock a sender */
        delete: operations["deleteBlockedSender"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reminders/config": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get how push reminders reach a phone */
        get: operations["getReminderConfig"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Register a phone for push reminders */
        post: operations["registerDevice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/review/queue": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the cards left in today's review */
        get: operations["getReviewQueue"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Find highlights and items by keyword or by meaning, best first */
        get: operations["getSearchResults"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ask": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Answer a question from the library, with citations */
        post: operations["askQuestion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ask/capabilities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report whether this server writes answers or only quotes passages */
        get: operations["getAskCapabilities"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/topics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List clusters of related highlights and items */
        get: operations["listTopics"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/cleanup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Suggest repairs to the text of a highlight, without storing them */
        post: operations["suggestCleanup"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tag-suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Suggest tags for the text of a highlight, the user's own tags first */
        post: operations["suggestTags"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Push a device's changes and pull one page of records */
        post: operations["syncDevice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tokens": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List personal tokens, newest first */
        get: operations["listTokens"];
        put?: never;
        /** Create a personal token */
        post: operations["createToken"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tokens/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke a personal token */
        delete: operations["revokeToken"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
        };
        /** ProfileResponse */
        ProfileResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /**
             * Subscriptionstatus
             * @enum {string}
             */
            subscriptionStatus: "trial" | "active" | "lapsed";
            /**
             * Trialendsat
             * Format: date-time
             */
            trialEndsAt: string;
            /** Subscriptionexpiresat */
            subscriptionExpiresAt: string | null;
            /** Dailycardcount */
            dailyCardCount: number;
            /** Timezone */
            timezone: string;
        };
        /** CodeRequest */
        CodeRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** SessionResponse */
        SessionResponse: {
            /** Sessiontoken */
            sessionToken: string;
            user: components["schemas"]["UserResponse"];
        };
        /** UserResponse */
        UserResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /** Inboxaddress */
            inboxAddress: string;
            /**
             * Trialendsat
             * Format: date-time
             */
            trialEndsAt: string;
            /** Subscriptionexpiresat */
            subscriptionExpiresAt: string | null;
            /**
             * Subscriptionstatus
             * @enum {string}
             */
            subscriptionStatus: "trial" | "active" | "lapsed";
            /** Timezone */
            timezone: string;
            /**
             * Theme
             * @enum {string}
             */
            theme: "system" | "light" | "dark";
            /** Dailycardcount */
            dailyCardCount: number;
            /** Isrecallenabled */
            isRecallEnabled: boolean;
            /** Hasseengradeguide */
            hasSeenGradeGuide: boolean;
            /** Isreminderenabled */
            isReminderEnabled: boolean;
            /**
             * Reviewtime
             * @description Local time of the daily reminder, as HH:MM.
             */
            reviewTime: string;
            /**
             * Reviewchannel
             * @enum {string}
             */
            reviewChannel: "push" | "email" | "both";
            /**
             * Reminderdeviceid
             * @description The phone that schedules local notifications.
             */
            reminderDeviceId: string | null;
            /** Isautodownloadenabled */
            isAutoDownloadEnabled: boolean;
            /** Autodownloadcount */
            autoDownloadCount: number;
            /** Aiinstructions */
            aiInstructions: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** VerifyRequest */
        VerifyRequest: {
            /**
             * Timezone
             * @description The IANA time zone of a new account.
             * @default UTC
             */
            timezone?: string;
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Code */
            code: string;
        };
        /** AppleTokenRequest */
        AppleTokenRequest: {
            /**
             * Timezone
             * @description The IANA time zone of a new account.
             * @default UTC
             */
            timezone?: string;
            /** Identitytoken */
            identityToken: string;
            /**
             * Nonce
             * @description A random value. The token's `nonce` claim must be its SHA-256 hash in hexadecimal.
             */
            nonce: string;
            /**
             * Authorizationcode
             * @description The server exchanges it for the token that it revokes when the account is deleted.
             */
            authorizationCode: string;
        };
        /** IdentityTokenRequest */
        IdentityTokenRequest: {
            /**
             * Timezone
             * @description The IANA time zone of a new account.
             * @default UTC
             */
            timezone?: string;
            /** Identitytoken */
            identityToken: string;
            /**
             * Nonce
             * @description A random value. The token's `nonce` claim must be its SHA-256 hash in hexadecimal.
             */
            nonce: string;
        };
        /** ReceiptRequest */
        ReceiptRequest: {
            /**
             * Store
             * @description `apple` or `google`.
             */
            store: string;
            /**
             * Receipt
             * @description Apple's signed transaction or Google Play's purchase token.
             */
            receipt: string;
        };
        /** AppleNotificationRequest */
        AppleNotificationRequest: {
            /** Signedpayload */
            signedPayload: string;
        };
        /** ItemContentResponse */
        ItemContentResponse: {
            /**
             * Contenthtml
             * @description Sanitized HTML. For a video or podcast it is the description.
             */
            contentHtml: string | null;
            /** Transcript */
            transcript: components["schemas"]["TranscriptParagraph"][] | null;
            /** Chapters */
            chapters: components["schemas"]["ChapterResponse"][] | null;
            /**
             * Imageurls
             * @description The server-relative path of each image in `contentHtml`.
             */
            imageUrls: string[];
        };
        /** ChapterResponse */
        ChapterResponse: {
            /** Start */
            start: number;
            /** Title */
            title: string;
        };
        /** TranscriptParagraph */
        TranscriptParagraph: {
            /**
             * Start
             * @description Seconds from the beginning of the recording.
             */
            start: number;
            /** Text */
            text: string;
            /** Speaker */
            speaker: string | null;
        };
        /** ItemResponse */
        ItemResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /**
             * Type
             * @enum {string}
             */
            type: "book" | "article" | "newsletter" | "video" | "podcast" | "document" | "tweet";
            /** Title */
            title: string;
            /** Author */
            author: string;
            /** Sourceurl */
            sourceUrl: string | null;
            /**
             * Location
             * @enum {string}
             */
            location: "inbox" | "later" | "archive";
            /** Isread */
            isRead: boolean;
            /** Readat */
            readAt: string | null;
            /** Isfavorite */
            isFavorite: boolean;
            /** Annotation */
            annotation: string;
            /** Tagids */
            tagIds: string[];
            /** Progress */
            progress: number;
            /** Position */
            position: string;
            /** Lastopenedat */
            lastOpenedAt: string | null;
            /**
             * Status
             * @enum {string}
             */
            status: "fetching" | "ready" | "failed";
            /**
             * Fetcherror
             * @description Why the last fetch failed or, on a ready video or podcast, why it has no transcript.
             */
            fetchError: string | null;
            /** Fetchfailurecount */
            fetchFailureCount: number;
            /**
             * Contentupdatedat
             * @description Null when the item has nothing to open in the reader.
             */
            contentUpdatedAt: string | null;
            /** Coverurl */
            coverUrl: string | null;
            /** Wordcount */
            wordCount: number;
            /** Language */
            language: string | null;
            /**
             * Mediaurl
             * @description The embed URL of a video or the audio URL of a podcast.
             */
            mediaUrl: string | null;
            /** Durationseconds */
            durationSeconds: number | null;
            /** Senderaddress */
            senderAddress: string | null;
            /** Filekey */
            fileKey: string | null;
            /** Fileformat */
            fileFormat: ("epub" | "pdf" | "markdown") | null;
            /** Filesize */
            fileSize: number | null;
            /** Mergedintoid */
            mergedIntoId: string | null;
        };
        /**
         * CaptureRequest
         * @description With none of `html`, `transcript` and `posts`, the server fetches `url` itself.
         */
        CaptureRequest: {
            /**
             * Url
             * Format: uri
             */
            url: string;
            /**
             * Title
             * @description Kept as given. When empty, it is read from the content.
             * @default
             */
            title?: string;
            /**
             * Author
             * @default
             */
            author?: string;
            /**
             * Location
             * @description When null, a new item goes to the inbox and an existing item stays where it is.
             */
            location?: ("inbox" | "later" | "archive") | null;
            /** Tagnames */
            tagNames?: string[];
            /**
             * Html
             * @description The whole rendered document, from which the article is extracted.
             * @default
             */
            html?: string;
            /**
             * Posts
             * @description The posts of a thread, in order.
             */
            posts?: components["schemas"]["CapturedPost"][];
            /**
             * Transcript
             * @description The captions of a YouTube video, which the server merges into paragraphs.
             */
            transcript?: components["schemas"]["CapturedCue"][];
            /** Chapters */
            chapters?: components["schemas"]["CapturedChapter"][];
            /**
             * Description
             * @description The plain-text description of the video.
             * @default
             */
            description?: string;
            /** Durationseconds */
            durationSeconds?: number | null;
            /** Language */
            language?: string | null;
        };
        /** CapturedChapter */
        CapturedChapter: {
            /** Start */
            start: number;
            /** Title */
            title: string;
        };
        /** CapturedCue */
        CapturedCue: {
            /** Start */
            start: number;
            /** Text */
            text: string;
        };
        /** CapturedPost */
        CapturedPost: {
            /**
             * Text
             * @description Plain text.
             */
            text: string;
            /**
             * Authorname
             * @default
             */
            authorName?: string;
            /**
             * Authorhandle
             * @default
             */
            authorHandle?: string;
            /** Imageurls */
            imageUrls?: string[];
            quotedPost?: components["schemas"]["CapturedQuote"] | null;
        };
        /** CapturedQuote */
        CapturedQuote: {
            /**
             * Text
             * @description Plain text.
             */
            text: string;
            /**
             * Authorname
             * @default
             */
            authorName?: string;
            /**
             * Authorhandle
             * @default
             */
            authorHandle?: string;
            /** Imageurls */
            imageUrls?: string[];
        };
        /** NotionStatusResponse */
        NotionStatusResponse: {
            connection: components["schemas"]["NotionConnectionResponse"] | null;
            /** @description The latest export. */
            job: components["schemas"]["NotionJobResponse"] | null;
        };
        /** NotionConnectionResponse */
        NotionConnectionResponse: {
            /** Workspacename */
            workspaceName: string;
        };
        /** NotionJobResponse */
        NotionJobResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * State
             * @enum {string}
             */
            state: "running" | "done" | "failed";
            /** Errorcode */
            errorCode: ("invalid_token" | "page_unavailable" | "request_refused" | "notion_unavailable") | null;
            /** Parentpageid */
            parentPageId: string;
            /** Parentpagetitle */
            parentPageTitle: string;
            /** Parentpageurl */
            parentPageUrl: string;
            /** Itemcount */
            itemCount: number;
            /** Finisheditemcount */
            finishedItemCount: number;
            /**
             * Addedblockcount
             * @description Highlights, notes and lines of details that the job added.
             */
            addedBlockCount: number;
            /** Addedhighlightcount */
            addedHighlightCount: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** NotionExportRequest */
        NotionExportRequest: {
            /**
             * Tagid
             * @description Limits the export to highlights with this tag, and to items with it and their highlights.
             */
            tagId?: string | null;
            /**
             * Pageid
             * Format: uuid
             * @description The Notion page under which each item gets a page.
             */
            pageId: string;
        };
        /** NotionPagesResponse */
        NotionPagesResponse: {
            /** Results */
            results: components["schemas"]["NotionPageResponse"][];
        };
        /** NotionPageResponse */
        NotionPageResponse: {
            /** Id */
            id: string;
            /** Title */
            title: string;
        };
        /** NotionConnectionRequest */
        NotionConnectionRequest: {
            /**
             * Token
             * @description The secret of a Notion integration that may read and insert content.
             */
            token: string;
        };
        /** FileUploadForm */
        FileUploadForm: {
            /**
             * File
             * Format: binary
             * @description An ePub, PDF or Markdown file of at most 100 MB.
             */
            file: Blob;
            /**
             * Filename
             * @description Replaces the name in the `file` part, which some clients percent-encode.
             * @default
             */
            fileName?: string;
        };
        /** HealthResponse */
        HealthResponse: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /**
         * ConfigurationResponse
         * @description A field is null if the operator has not configured it.
         */
        ConfigurationResponse: {
            /** Appleclientid */
            appleClientId: string | null;
            /** Googleandroidclientid */
            googleAndroidClientId: string | null;
            /** Googleiosclientid */
            googleIosClientId: string | null;
            /** Googlewebclientid */
            googleWebClientId: string | null;
            /** Termsurl */
            termsUrl: string | null;
            /** Privacyurl */
            privacyUrl: string | null;
            /** Contactemail */
            contactEmail: string | null;
            /** Mcpurl */
            mcpUrl: string | null;
        };
        /** ImportJobResponse */
        ImportJobResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Source
             * @enum {string}
             */
            source: "kindle" | "kobo" | "apple_books" | "readwise" | "goodreads" | "zotero" | "snipd" | "pdf" | "markdown";
            /**
             * State
             * @enum {string}
             */
            state: "uploaded" | "parsing" | "preview" | "importing" | "done" | "failed";
            /** Filename */
            fileName: string | null;
            /**
             * Fetchedcount
             * @description How many highlights a connector has received so far.
             */
            fetchedCount: number;
            counts: components["schemas"]["ImportCounts"];
            summary: components["schemas"]["ImportSummary"];
            /** Reviewchoice */
            reviewChoice: ("gradual" | "tomorrow" | "none") | null;
            /** Error */
            error: string | null;
            /** Errorcode */
            errorCode: ("empty_file" | "unrecognized_file" | "wrong_source" | "corrupt_file" | "encrypted_file" | "incomplete_database" | "archive_too_large" | "too_many_highlights" | "invalid_token" | "source_unavailable" | "expired" | "internal_error") | null;
            /**
             * Detectedsource
             * @description The source that the file belongs to, when `errorCode` is "wrong_source".
             */
            detectedSource: ("kindle" | "kobo" | "apple_books" | "readwise" | "goodreads" | "zotero" | "snipd" | "pdf" | "markdown") | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** ImportCounts */
        ImportCounts: {
            /**
             * Itemcount
             * @description New items, without those in `noteOnlyItemCount`.
             * @default 0
             */
            itemCount: number;
            /**
             * Noteonlyitemcount
             * @description New books that are created only to hold notes that belong to no highlight.
             * @default 0
             */
            noteOnlyItemCount: number;
            /**
             * Highlightcount
             * @description New highlights.
             * @default 0
             */
            highlightCount: number;
            /**
             * Notecount
             * @description New notes, on highlights and in annotations.
             * @default 0
             */
            noteCount: number;
            /**
             * Duplicatecount
             * @description Highlights that the library has or had, or that the source repeats.
             * @default 0
             */
            duplicateCount: number;
            /**
             * Skippedcount
             * @default 0
             */
            skippedCount: number;
        };
        /** ImportSummary */
        ImportSummary: {
            /**
             * Items
             * @description The items that gain the most highlights.
             */
            items: components["schemas"]["ImportedItemSummary"][];
            /**
             * Changeditemcount
             * @description Items that are new or gain highlights.
             * @default 0
             */
            changedItemCount: number;
            /**
             * Hasonlybooks
             * @default true
             */
            hasOnlyBooks: boolean;
            /** Skipped */
            skipped: components["schemas"]["SkippedEntries"][];
            /** Warnings */
            warnings: components["schemas"]["ImportWarningCount"][];
            /**
             * Needsreviewchoice
             * @default false
             */
            needsReviewChoice: boolean;
            /**
             * Practicehighlightids
             * @description The first new highlights in queue order, once the job is done.
             */
            practiceHighlightIds: string[];
        };
        /** ImportWarningCount */
        ImportWarningCount: {
            /**
             * Reason
             * @enum {string}
             */
            reason: "truncated" | "split" | "missing_title" | "ambiguous_date" | "unreadable_date";
            /** Count */
            count: number;
        };
        /** ImportedItemSummary */
        ImportedItemSummary: {
            /** Title */
            title: string;
            /** Author */
            author: string;
            /** Highlightcount */
            highlightCount: number;
        };
        /** SkippedEntries */
        SkippedEntries: {
            /**
             * Reason
             * @enum {string}
             */
            reason: "bookmark" | "empty" | "clipping_limit" | "clipped_article" | "superseded" | "unreadable" | "deleted_at_source" | "feed_entry" | "invalid_url" | "no_highlights" | "note_too_long" | "item_in_trash";
            /** Count */
            count: number;
        };
        /** ImportForm */
        ImportForm: {
            /**
             * Source
             * @enum {string}
             */
            source: "kindle" | "kobo" | "apple_books" | "readwise" | "goodreads" | "zotero" | "snipd" | "pdf" | "markdown";
            /** File */
            file?: Blob | null;
            /**
             * Filename
             * @description Replaces the name of `file`, which React Native sends percent-encoded.
             */
            fileName?: string | null;
            /**
             * Sourcetoken
             * @description A Readwise access token or a Zotero API key.
             */
            sourceToken?: string | null;
        };
        /** RecentImportsResponse */
        RecentImportsResponse: {
            /** Results */
            results: components["schemas"]["ImportJobResponse"][];
        };
        /** ConfirmImportRequest */
        ConfirmImportRequest: {
            /**
             * Reviewchoice
             * @description How the new highlights join the review. "gradual" defers their cards to free queue slots,
             *     "tomorrow" queues them like any other, and "none" turns `inReview` off. The default is
             *     "gradual" above 3 × `dailyCardCount` new highlights, and otherwise "tomorrow".
             */
            reviewChoice?: ("gradual" | "tomorrow" | "none") | null;
        };
        /** KindleSyncResponse */
        KindleSyncResponse: {
            /**
             * Status
             * @enum {string}
             */
            status: "syncing" | "done" | "signed_out" | "failed";
            /**
             * Itemcount
             * @description New books, over all requests of this sync.
             */
            itemCount: number;
            /**
             * Highlightcount
             * @description New highlights, over all requests of this sync.
             */
            highlightCount: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** KindleSyncRequest */
        KindleSyncRequest: {
            /**
             * Reviewchoice
             * @description How the new highlights join the review. "gradual" defers their cards to free queue slots,
             *     "tomorrow" queues them like any other, and "none" turns `inReview` off. The default is
             *     "gradual" above 3 × `dailyCardCount` new highlights, and otherwise "tomorrow".
             */
            reviewChoice?: ("gradual" | "tomorrow" | "none") | null;
            /**
             * Syncid
             * Format: uuid
             * @description The same in every request of one sync, whose counts add up and whose cards share a date.
             */
            syncId: string;
            /**
             * Status
             * @description Send "syncing" when more requests follow.
             * @default done
             * @enum {string}
             */
            status?: "syncing" | "done" | "signed_out" | "failed";
            /** Books */
            books?: components["schemas"]["KindleSyncBook"][];
        };
        /** KindleSyncBook */
        KindleSyncBook: {
            /** Title */
            title: string;
            /**
             * Author
             * @default
             */
            author?: string;
            /** Highlights */
            highlights: components["schemas"]["KindleSyncHighlight"][];
        };
        /** KindleSyncHighlight */
        KindleSyncHighlight: {
            /**
             * Text
             * @description Empty for a note that belongs to no highlight.
             * @default
             */
            text?: string;
            /**
             * Note
             * @default
             */
            note?: string;
            /**
             * Color
             * @description Kindle's name of the color, such as "orange".
             * @default
             */
            color?: string;
            /** Location */
            location?: number | null;
            /**
             * Page
             * @default
             */
            page?: string;
        };
        /** LastKindleSyncResponse */
        LastKindleSyncResponse: {
            lastSync: components["schemas"]["KindleSyncResponse"] | null;
        };
        /** ItemPage */
        ItemPage: {
            /** Results */
            results: components["schemas"]["ItemResponse"][];
            /**
             * Nextcursor
             * @description Null on the last page.
             */
            nextCursor: string | null;
        };
        /** CreateItemRequest */
        CreateItemRequest: {
            /**
             * Title
             * @default
             */
            title?: string;
            /**
             * Author
             * @default
             */
            author?: string;
            /**
             * Location
             * @default inbox
             * @enum {string}
             */
            location?: "inbox" | "later" | "archive";
            /**
             * Isread
             * @default false
             */
            isRead?: boolean;
            /** Readat */
            readAt?: string | null;
            /**
             * Isfavorite
             * @default false
             */
            isFavorite?: boolean;
            /**
             * Annotation
             * @default
             */
            annotation?: string;
            /** Tagids */
            tagIds?: string[];
            /**
             * Progress
             * @default 0
             */
            progress?: number;
            /**
             * Position
             * @default
             */
            position?: string;
            /** Lastopenedat */
            lastOpenedAt?: string | null;
            /**
             * Url
             * @description The page to fetch. An item without one, such as a printed book, needs a `title`.
             */
            url?: string | null;
            /**
             * Type
             * @description By default `article` if there is a `url`, and otherwise `book`.
             */
            type?: ("book" | "article" | "newsletter" | "video" | "podcast" | "document" | "tweet") | null;
        };
        /** ItemTextResponse */
        ItemTextResponse: {
            /** Text */
            text: string;
            /**
             * Nextoffset
             * @description Null after the last part.
             */
            nextOffset: number | null;
        };
        /** ItemUpdate */
        ItemUpdate: {
            /**
             * Title
             * @default
             */
            title?: string;
            /**
             * Author
             * @default
             */
            author?: string;
            /**
             * Location
             * @default inbox
             * @enum {string}
             */
            location?: "inbox" | "later" | "archive";
            /**
             * Isread
             * @default false
             */
            isRead?: boolean;
            /** Readat */
            readAt?: string | null;
            /**
             * Isfavorite
             * @default false
             */
            isFavorite?: boolean;
            /**
             * Annotation
             * @default
             */
            annotation?: string;
            /** Tagids */
            tagIds?: string[];
            /**
             * Progress
             * @default 0
             */
            progress?: number;
            /**
             * Position
             * @default
             */
            position?: string;
            /** Lastopenedat */
            lastOpenedAt?: string | null;
            /**
             * Deletedat
             * @description Null restores the item from Trash.
             */
            deletedAt?: null;
        };
        /** HighlightPage */
        HighlightPage: {
            /** Results */
            results: components["schemas"]["HighlightResponse"][];
            /**
             * Nextcursor
             * @description Null on the last page.
             */
            nextCursor: string | null;
        };
        /** HighlightResponse */
        HighlightResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
            /** Text */
            text: string;
            /** Note */
            note: string;
            /**
             * Color
             * @enum {string}
             */
            color: "yellow" | "blue" | "green" | "pink";
            /** Anchor */
            anchor: string;
            /**
             * Locationlabel
             * @description The chapter, page, location or timestamp, as shown to the user.
             */
            locationLabel: string;
            /**
             * Sortorder
             * @description Increases with the position of the highlight in its item.
             */
            sortOrder: number;
            /** Tagids */
            tagIds: string[];
            /** Isfavorite */
            isFavorite: boolean;
            /** Inreview */
            inReview: boolean;
            /** Recallphrases */
            recallPhrases: components["schemas"]["RecallPhrase"][];
            /**
             * Origin
             * @enum {string}
             */
            origin: "reader" | "scan" | "import" | "extension";
        };
        /**
         * RecallPhrase
         * @description Text that Recall mode hides, with its offset in the highlight in UTF-16 code units.
         */
        RecallPhrase: {
            /** Text */
            text: string;
            /** Offset */
            offset: number;
        };
        /** CreateHighlightRequest */
        CreateHighlightRequest: {
            /**
             * Note
             * @default
             */
            note?: string;
            /**
             * Color
             * @default yellow
             * @enum {string}
             */
            color?: "yellow" | "blue" | "green" | "pink";
            /**
             * Anchor
             * @default
             */
            anchor?: string;
            /**
             * Locationlabel
             * @default
             */
            locationLabel?: string;
            /**
             * Sortorder
             * @default 0
             */
            sortOrder?: number;
            /** Tagids */
            tagIds?: string[];
            /**
             * Isfavorite
             * @default false
             */
            isFavorite?: boolean;
            /**
             * Inreview
             * @default true
             */
            inReview?: boolean;
            /** Recallphrases */
            recallPhrases?: components["schemas"]["RecallPhrase"][];
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
            /** Text */
            text: string;
            /**
             * Origin
             * @default reader
             * @enum {string}
             */
            origin?: "reader" | "scan" | "import" | "extension";
            /** Createdat */
            createdAt?: string | null;
            /**
             * Id
             * Format: uuid
             * @description If a highlight with this id exists, it is returned, so a retry adds nothing.
             */
            id?: string;
        };
        /** HighlightUpdate */
        HighlightUpdate: {
            /**
             * Note
             * @default
             */
            note?: string;
            /**
             * Color
             * @default yellow
             * @enum {string}
             */
            color?: "yellow" | "blue" | "green" | "pink";
            /**
             * Anchor
             * @default
             */
            anchor?: string;
            /**
             * Locationlabel
             * @default
             */
            locationLabel?: string;
            /**
             * Sortorder
             * @default 0
             */
            sortOrder?: number;
            /** Tagids */
            tagIds?: string[];
            /**
             * Isfavorite
             * @default false
             */
            isFavorite?: boolean;
            /**
             * Inreview
             * @default true
             */
            inReview?: boolean;
            /** Recallphrases */
            recallPhrases?: components["schemas"]["RecallPhrase"][];
            /** Text */
            text?: string;
            /**
             * Deletedat
             * @description Null restores the highlight from Trash.
             */
            deletedAt?: null;
        };
        /** TagPage */
        TagPage: {
            /** Results */
            results: components["schemas"]["TagResponse"][];
            /**
             * Nextcursor
             * @description Null on the last page.
             */
            nextCursor: string | null;
        };
        /** TagResponse */
        TagResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /** Name */
            name: string;
            /** Mergedintoid */
            mergedIntoId: string | null;
        };
        /** TagCreate */
        TagCreate: {
            /** Name */
            name: string;
        };
        /** TagUpdate */
        TagUpdate: {
            /** Name */
            name?: string;
            /**
             * Deletedat
             * @description Null restores the tag.
             */
            deletedAt?: null;
        };
        /** NewsletterInboxResponse */
        NewsletterInboxResponse: {
            /**
             * Heldcount
             * @description How many newsletters will appear when the lapsed user subscribes.
             */
            heldCount: number;
            /** Blockedsenders */
            blockedSenders: components["schemas"]["BlockedSenderResponse"][];
        };
        /** BlockedSenderResponse */
        BlockedSenderResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Address */
            address: string;
        };
        /** BlockSenderRequest */
        BlockSenderRequest: {
            /**
             * Address
             * @description The `senderAddress` of a newsletter. Senders use invalid ones, so any text is accepted.
             */
            address: string;
        };
        /** ReminderConfigResponse */
        ReminderConfigResponse: {
            /**
             * Pushmode
             * @description Whether the server sends push reminders, or phones schedule local notifications.
             * @enum {string}
             */
            pushMode: "server" | "local";
        };
        /** DeviceRequest */
        DeviceRequest: {
            /**
             * Token
             * @description The APNs or FCM token of the phone.
             */
            token: string;
        };
        /** DailyQueueResponse */
        DailyQueueResponse: {
            /**
             * Localdate
             * Format: date
             * @description Today in the user's time zone.
             */
            localDate: string;
            /**
             * Gradedcount
             * @description The number of cards graded today, on any device.
             */
            gradedCount: number;
            /** Remainingcount */
            remainingCount: number;
            /**
             * Results
             * @description The cards left to grade today, in review order.
             */
            results: components["schemas"]["QueueEntryResponse"][];
            /**
             * Nextcursor
             * @description Always null: `dailyCardCount` keeps the queue within one page.
             */
            nextCursor: null;
        };
        /** QueueEntryResponse */
        QueueEntryResponse: {
            card: components["schemas"]["ReviewCardResponse"];
            highlight: components["schemas"]["HighlightResponse"];
            item: components["schemas"]["ItemResponse"];
        };
        /** ReviewCardResponse */
        ReviewCardResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Ease */
            ease: number;
            /** Intervaldays */
            intervalDays: number;
            /** Repetitions */
            repetitions: number;
            /**
             * Dueat
             * Format: date-time
             */
            dueAt: string;
            /** Lastreviewedat */
            lastReviewedAt: string | null;
            /**
             * Firstdueat
             * Format: date-time
             * @description The value of `dueAt` while the card has no grade.
             */
            firstDueAt: string;
            /**
             * Isdeferred
             * @description Until its first grade, a deferred card takes only the queue slots that other cards leave.
             */
            isDeferred: boolean;
            /**
             * Queueorder
             * @description Orders cards with equal `dueAt`. An import assigns it so that books interleave.
             */
            queueOrder: number;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Highlightid
             * Format: uuid
             */
            highlightId: string;
        };
        /** SearchResponse */
        SearchResponse: {
            /** Highlights */
            highlights: components["schemas"]["HighlightMatch"][];
            /** Items */
            items: components["schemas"]["ItemMatch"][];
            /**
             * Isindexcomplete
             * @description False while a large import is still being indexed.
             */
            isIndexComplete: boolean;
        };
        /** HighlightMatch */
        HighlightMatch: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
            /** Text */
            text: string;
            /** Note */
            note: string;
            /**
             * Color
             * @enum {string}
             */
            color: "yellow" | "blue" | "green" | "pink";
            /** Anchor */
            anchor: string;
            /**
             * Locationlabel
             * @description The chapter, page, location or timestamp, as shown to the user.
             */
            locationLabel: string;
            /**
             * Sortorder
             * @description Increases with the position of the highlight in its item.
             */
            sortOrder: number;
            /** Tagids */
            tagIds: string[];
            /** Isfavorite */
            isFavorite: boolean;
            /** Inreview */
            inReview: boolean;
            /** Recallphrases */
            recallPhrases: components["schemas"]["RecallPhrase"][];
            /**
             * Origin
             * @enum {string}
             */
            origin: "reader" | "scan" | "import" | "extension";
            /** Title */
            title: string;
            /** Author */
            author: string;
        };
        /** ItemMatch */
        ItemMatch: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /**
             * Type
             * @enum {string}
             */
            type: "book" | "article" | "newsletter" | "video" | "podcast" | "document" | "tweet";
            /** Title */
            title: string;
            /** Author */
            author: string;
            /** Sourceurl */
            sourceUrl: string | null;
            /**
             * Location
             * @enum {string}
             */
            location: "inbox" | "later" | "archive";
            /** Isread */
            isRead: boolean;
            /** Readat */
            readAt: string | null;
            /** Isfavorite */
            isFavorite: boolean;
            /** Annotation */
            annotation: string;
            /** Tagids */
            tagIds: string[];
            /** Progress */
            progress: number;
            /** Position */
            position: string;
            /** Lastopenedat */
            lastOpenedAt: string | null;
            /**
             * Status
             * @enum {string}
             */
            status: "fetching" | "ready" | "failed";
            /**
             * Fetcherror
             * @description Why the last fetch failed or, on a ready video or podcast, why it has no transcript.
             */
            fetchError: string | null;
            /** Fetchfailurecount */
            fetchFailureCount: number;
            /**
             * Contentupdatedat
             * @description Null when the item has nothing to open in the reader.
             */
            contentUpdatedAt: string | null;
            /** Coverurl */
            coverUrl: string | null;
            /** Wordcount */
            wordCount: number;
            /** Language */
            language: string | null;
            /**
             * Mediaurl
             * @description The embed URL of a video or the audio URL of a podcast.
             */
            mediaUrl: string | null;
            /** Durationseconds */
            durationSeconds: number | null;
            /** Senderaddress */
            senderAddress: string | null;
            /** Filekey */
            fileKey: string | null;
            /** Fileformat */
            fileFormat: ("epub" | "pdf" | "markdown") | null;
            /** Filesize */
            fileSize: number | null;
            /** Mergedintoid */
            mergedIntoId: string | null;
            /**
             * Excerpt
             * @description The passage of the item's content, if that is where it matches best.
             */
            excerpt: string | null;
        };
        /** AskResponse */
        AskResponse: {
            /**
             * Mode
             * @description An extractive answer consists of sentences quoted from the sources.
             * @enum {string}
             */
            mode: "extractive" | "generated";
            /**
             * Answer
             * @description The segments as one text, with citations like "[1]". Null if no source is relevant.
             */
            answer: string | null;
            /** Segments */
            segments: components["schemas"]["AnswerSegment"][];
            /** Citations */
            citations: components["schemas"]["Citation"][];
        };
        /** AnswerSegment */
        AnswerSegment: {
            /** Text */
            text: string;
            /** Citationnumbers */
            citationNumbers: number[];
        };
        /** Citation */
        Citation: {
            /** Number */
            number: number;
            /** Text */
            text: string;
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
            /**
             * Highlightid
             * @description Null for a passage of the item's content.
             */
            highlightId: string | null;
            /** Title */
            title: string;
            /** Author */
            author: string;
        };
        /** AskRequest */
        AskRequest: {
            /** Question */
            question: string;
            /**
             * Itemid
             * @description Restricts the sources to one item.
             */
            itemId?: string | null;
        };
        /** AskCapabilitiesResponse */
        AskCapabilitiesResponse: {
            /**
             * Cangenerate
             * @description Whether this server writes answers. Custom instructions have no effect otherwise.
             */
            canGenerate: boolean;
        };
        /** TopicsResponse */
        TopicsResponse: {
            /**
             * Topics
             * @description The largest first.
             */
            topics: components["schemas"]["Topic"][];
            /** Islibrarytoosmall */
            isLibraryTooSmall: boolean;
        };
        /** Topic */
        Topic: {
            /** Label */
            label: string;
            /** Keywords */
            keywords: string[];
            /**
             * Highlightids
             * @description The most typical first.
             */
            highlightIds: string[];
            /**
             * Itemids
             * @description The sources of those highlights, and the items whose content belongs to the topic.
             */
            itemIds: string[];
        };
        /** CleanupResponse */
        CleanupResponse: {
            /** Text */
            text: string;
            /**
             * Segments
             * @description The whole text in order. The two texts of an unchanged segment are equal.
             */
            segments: components["schemas"]["CleanupSegment"][];
        };
        /** CleanupSegment */
        CleanupSegment: {
            /** Originaltext */
            originalText: string;
            /** Cleanedtext */
            cleanedText: string;
        };
        /** HighlightTextRequest */
        HighlightTextRequest: {
            /** Text */
            text: string;
        };
        /** TagSuggestionsResponse */
        TagSuggestionsResponse: {
            /** Suggestions */
            suggestions: components["schemas"]["TagSuggestion"][];
        };
        /** TagSuggestion */
        TagSuggestion: {
            /** Name */
            name: string;
            /**
             * Tagid
             * @description Null if the user has no such tag yet.
             */
            tagId: string | null;
        };
        /** SyncResponse */
        SyncResponse: {
            /** Changeresults */
            changeResults: components["schemas"]["ChangeResult"][];
            /**
             * Records
             * @description `data` is null for a record that is absent or purged.
             */
            records: (components["schemas"]["UserRecord"] | components["schemas"]["ItemRecord"] | components["schemas"]["HighlightRecord"] | components["schemas"]["TagRecord"] | components["schemas"]["ReviewCardRecord"] | components["schemas"]["ReviewLogRecord"] | components["schemas"]["ReadingSessionRecord"])[];
            /** Cursor */
            cursor: number;
            /** Hasmore */
            hasMore: boolean;
            /**
             * Epoch
             * Format: uuid
             */
            epoch: string;
        };
        /** ChangeResult */
        ChangeResult: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Status
             * @enum {string}
             */
            status: "applied" | "rejected";
            error: components["schemas"]["ErrorResponse"] | null;
        };
        /** HighlightRecord */
        HighlightRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "highlight";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            data: components["schemas"]["HighlightResponse"] | null;
        };
        /** ItemRecord */
        ItemRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "item";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            data: components["schemas"]["ItemResponse"] | null;
        };
        /** ReadingSessionRecord */
        ReadingSessionRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "readingSession";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            data: components["schemas"]["ReadingSessionResponse"] | null;
        };
        /** ReadingSessionResponse */
        ReadingSessionResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
            /** Seconds */
            seconds: number;
        };
        /** ReviewCardRecord */
        ReviewCardRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "reviewCard";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            data: components["schemas"]["ReviewCardResponse"] | null;
        };
        /** ReviewLogRecord */
        ReviewLogRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "reviewLog";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            data: components["schemas"]["ReviewLogResponse"] | null;
        };
        /** ReviewLogResponse */
        ReviewLogResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Deletedat */
            deletedAt: string | null;
            /**
             * Highlightid
             * Format: uuid
             */
            highlightId: string;
            /**
             * Grade
             * @enum {string}
             */
            grade: "again" | "hard" | "good" | "easy";
            /**
             * Reviewedat
             * Format: date-time
             */
            reviewedAt: string;
            /**
             * Localdate
             * Format: date
             * @description The date in the device's time zone at grading time.
             */
            localDate: string;
            /** Ispractice */
            isPractice: boolean;
            /** Ease */
            ease: number | null;
            /** Intervaldays */
            intervalDays: number | null;
            /** Repetitions */
            repetitions: number | null;
            /** Dueat */
            dueAt: string | null;
        };
        /** TagRecord */
        TagRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "tag";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            data: components["schemas"]["TagResponse"] | null;
        };
        /** UserRecord */
        UserRecord: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            entity: "user";
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            data: components["schemas"]["UserResponse"] | null;
        };
        /** SyncRequest */
        SyncRequest: {
            /** Deviceid */
            deviceId: string;
            /**
             * Sentat
             * Format: date-time
             */
            sentAt: string;
            /** Cursor */
            cursor: number;
            /** Changes */
            changes: components["schemas"]["Change"][];
            /**
             * Hasmorechanges
             * @default false
             */
            hasMoreChanges?: boolean;
        };
        /** Change */
        Change: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Entity */
            entity: string;
            /**
             * Entityid
             * Format: uuid
             */
            entityId: string;
            /**
             * Op
             * @enum {string}
             */
            op: "create" | "update" | "delete";
            /**
             * Payload
             * @description The changed fields, in the Create or Update schema of `entity`.
             */
            payload?: {
                [key: string]: unknown;
            };
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** TokenPage */
        TokenPage: {
            /** Results */
            results: components["schemas"]["TokenResponse"][];
            /**
             * Nextcursor
             * @description Null on the last page.
             */
            nextCursor: string | null;
        };
        /** TokenResponse */
        TokenResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Lastusedat */
            lastUsedAt: string | null;
        };
        /** NewTokenResponse */
        NewTokenResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Lastusedat */
            lastUsedAt: string | null;
            /**
             * Secret
             * @description The bearer token. No other response contains it.
             */
            secret: string;
        };
        /** TokenCreate */
        TokenCreate: {
            /** Name */
            name: string;
        };
        /**
         * UserUpdate
         * @description Only the fields that are present are written.
         */
        UserUpdate: {
            /**
             * Timezone
             * @default UTC
             */
            timezone?: string;
            /**
             * Theme
             * @default system
             * @enum {string}
             */
            theme?: "system" | "light" | "dark";
            /**
             * Dailycardcount
             * @default 10
             */
            dailyCardCount?: number;
            /**
             * Isrecallenabled
             * @default false
             */
            isRecallEnabled?: boolean;
            /**
             * Hasseengradeguide
             * @default false
             */
            hasSeenGradeGuide?: boolean;
            /**
             * Isreminderenabled
             * @default true
             */
            isReminderEnabled?: boolean;
            /**
             * Reviewtime
             * @default 08:00
             */
            reviewTime?: string;
            /**
             * Reviewchannel
             * @default email
             * @enum {string}
             */
            reviewChannel?: "push" | "email" | "both";
            /** Reminderdeviceid */
            reminderDeviceId?: string | null;
            /**
             * Isautodownloadenabled
             * @default true
             */
            isAutoDownloadEnabled?: boolean;
            /**
             * Autodownloadcount
             * @default 20
             */
            autoDownloadCount?: number;
            /**
             * Aiinstructions
             * @default
             */
            aiInstructions?: string;
        };
        /** ItemCreate */
        ItemCreate: {
            /**
             * Title
             * @default
             */
            title?: string;
            /**
             * Author
             * @default
             */
            author?: string;
            /**
             * Location
             * @default inbox
             * @enum {string}
             */
            location?: "inbox" | "later" | "archive";
            /**
             * Isread
             * @default false
             */
            isRead?: boolean;
            /** Readat */
            readAt?: string | null;
            /**
             * Isfavorite
             * @default false
             */
            isFavorite?: boolean;
            /**
             * Annotation
             * @default
             */
            annotation?: string;
            /** Tagids */
            tagIds?: string[];
            /**
             * Progress
             * @default 0
             */
            progress?: number;
            /**
             * Position
             * @default
             */
            position?: string;
            /** Lastopenedat */
            lastOpenedAt?: string | null;
            /**
             * Type
             * @default article
             * @enum {string}
             */
            type?: "book" | "article" | "newsletter" | "video" | "podcast" | "document" | "tweet";
            /** Sourceurl */
            sourceUrl?: string | null;
            /** Createdat */
            createdAt?: string | null;
        };
        /** HighlightCreate */
        HighlightCreate: {
            /**
             * Note
             * @default
             */
            note?: string;
            /**
             * Color
             * @default yellow
             * @enum {string}
             */
            color?: "yellow" | "blue" | "green" | "pink";
            /**
             * Anchor
             * @default
             */
            anchor?: string;
            /**
             * Locationlabel
             * @default
             */
            locationLabel?: string;
            /**
             * Sortorder
             * @default 0
             */
            sortOrder?: number;
            /** Tagids */
            tagIds?: string[];
            /**
             * Isfavorite
             * @default false
             */
            isFavorite?: boolean;
            /**
             * Inreview
             * @default true
             */
            inReview?: boolean;
            /** Recallphrases */
            recallPhrases?: components["schemas"]["RecallPhrase"][];
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
            /** Text */
            text: string;
            /**
             * Origin
             * @default reader
             * @enum {string}
             */
            origin?: "reader" | "scan" | "import" | "extension";
            /** Createdat */
            createdAt?: string | null;
        };
        /**
         * ReviewCardUpdate
         * @description The schedule is not writable: it follows from the review log.
         */
        ReviewCardUpdate: {
            /**
             * Isdeferred
             * @default false
             */
            isDeferred?: boolean;
        };
        /**
         * ReviewLogCreate
         * @description A grade and, unless it is practice, the schedule that results from it.
         */
        ReviewLogCreate: {
            /**
             * Highlightid
             * Format: uuid
             */
            highlightId: string;
            /**
             * Grade
             * @enum {string}
             */
            grade: "again" | "hard" | "good" | "easy";
            /**
             * Reviewedat
             * Format: date-time
             */
            reviewedAt: string;
            /**
             * Localdate
             * Format: date
             */
            localDate: string;
            /**
             * Ispractice
             * @default false
             */
            isPractice?: boolean;
            /** Ease */
            ease?: number | null;
            /** Intervaldays */
            intervalDays?: number | null;
            /** Repetitions */
            repetitions?: number | null;
            /** Dueat */
            dueAt?: string | null;
        };
        /** ReadingSessionCreate */
        ReadingSessionCreate: {
            /** Seconds */
            seconds: number;
            /**
             * Itemid
             * Format: uuid
             */
            itemId: string;
            /**
             * Startedat
             * Format: date-time
             */
            startedAt: string;
        };
        /** ReadingSessionUpdate */
        ReadingSessionUpdate: {
            /** Seconds */
            seconds: number;
        };
        /** ValidationErrorModel */
        ValidationErrorModel: {
            /**
             * Error Type
             * @description A computer-readable identifier of the error type.
             */
            type: string;
            /**
             * Location
             * @description The error's location as a list.
             */
            loc: unknown[];
            /**
             * Message
             * @description A human readable explanation of the error.
             */
            msg: string;
            /**
             * Input
             * @description The input provided for validation.
             */
            input: unknown;
            /**
             * URL
             * @description The URL to further information about the error.
             */
            url?: string | null;
            /**
             * Error context
             * @description An optional object which contains values required to render the error message.
             */
            ctx?: {
                [key: string]: unknown;
            } | null;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProfileResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    requestCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verifyCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    signInWithApple: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppleTokenRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    signInWithGoogle: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["IdentityTokenRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    submitReceipt: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReceiptRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    receiveAppleNotification: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppleNotificationRequest"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getItemContent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItemContentResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    retryItemFetch: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItemResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createCapture: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CaptureRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItemResponse"];
                };
            };
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItemResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getAsset: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                name: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The image */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/*": Blob;
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    exportCsv: {
        parameters: {
            query?: {
                /** @description Limits the export to highlights with this tag, and to items with it and their highlights. */
                tagId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file, streamed */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": Blob;
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    exportMarkdown: {
        parameters: {
            query?: {
                /** @description Limits the export to highlights with this tag, and to items with it and their highlights. */
                tagId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file, streamed */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/markdown": Blob;
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    exportObsidian: {
        parameters: {
            query?: {
                /** @description Limits the export to highlights with this tag, and to items with it and their highlights. */
                tagId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file, streamed */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/zip": Blob;
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getNotionStatus: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotionStatusResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    startNotionExport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NotionExportRequest"];
            };
        };
        responses: {
            /** @description Accepted */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotionStatusResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancelNotionExport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotionStatusResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listNotionPages: {
        parameters: {
            query?: {
                query?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotionPagesResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    connectNotion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NotionConnectionRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotionStatusResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    disconnectNotion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotionStatusResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    uploadFile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["FileUploadForm"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItemResponse"];
                };
            };
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItemResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getItemFile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file as it was uploaded */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/epub+zip": Blob;
                    "application/pdf": Blob;
                    "text/markdown": Blob;
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    checkHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getConfiguration: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConfigurationResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createImport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["ImportForm"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportJobResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listRecentImports: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RecentImportsResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportJobResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    discardImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    confirmImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ConfirmImportRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportJobResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getLastKindleSync: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LastKindleSyncResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    syncKindleNotebook: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["KindleSyncRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["KindleSyncResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listItems: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: string | null;
                limit?: number;
                /** @description Return only what was created or changed after this time. */
                updatedAfter?: string | null;
                /** @description Also return what is in Trash. */
                includeDeleted?: boolean;
                tagId?: string | null;
                isFavorite?: boolean | null;
                /** @description Compared without host case, tracking parameters and fragment. */
                url?: string | null;
                type?: ("book" | "article" | "newsletter" | "video" | "podcast" | "document" | "tweet") | null;
                location?: ("inbox" | "later" | "archive") | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItemPage"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createItem: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateItemRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItemResponse"];
                };
            };
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItemResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItemResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ItemUpdate"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItemResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getItemText: {
        parameters: {
            query?: {
                /** @description The number of characters to skip. */
                offset?: number;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItemTextResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listHighlights: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: string | null;
                limit?: number;
                /** @description Return only what was created or changed after this time. */
                updatedAfter?: string | null;
                /** @description Also return what is in Trash. */
                includeDeleted?: boolean;
                tagId?: string | null;
                isFavorite?: boolean | null;
                itemId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HighlightPage"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createHighlight: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateHighlightRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HighlightResponse"];
                };
            };
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HighlightResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getHighlight: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HighlightResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteHighlight: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateHighlight: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["HighlightUpdate"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HighlightResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listTags: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: string | null;
                limit?: number;
                /** @description Return only what was created or changed after this time. */
                updatedAfter?: string | null;
                /** @description Also return what is in Trash. */
                includeDeleted?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TagPage"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createTag: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TagCreate"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TagResponse"];
                };
            };
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TagResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getTag: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TagResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteTag: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateTag: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TagUpdate"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TagResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getNewsletterInbox: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NewsletterInboxResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createBlockedSender: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BlockSenderRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BlockedSenderResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteBlockedSender: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getReminderConfig: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReminderConfigResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    registerDevice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeviceRequest"];
            };
        };
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getReviewQueue: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DailyQueueResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getSearchResults: {
        parameters: {
            query: {
                query: string;
                mode?: "keyword" | "meaning";
                /** @description The most highlights, and the most items, to return. */
                limit?: number;
                /** @description In meaning mode, return the closest records even if the query seems unrelated to them. */
                includeWeakMatches?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SearchResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    askQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AskRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AskResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getAskCapabilities: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AskCapabilitiesResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listTopics: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TopicsResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    suggestCleanup: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["HighlightTextRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CleanupResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    suggestTags: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["HighlightTextRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TagSuggestionsResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    syncDevice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SyncRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listTokens: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: string | null;
                limit?: number;
                /** @description Return only what was created or changed after this time. */
                updatedAfter?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPage"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TokenCreate"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NewTokenResponse"];
                };
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revokeToken: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No Content */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Unprocessable Entity */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
