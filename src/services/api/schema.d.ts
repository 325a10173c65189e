// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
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
             * Email
             * Format: email
             */
            email: string;
            /** Code */
            code: string;
            /**
             * Timezone
             * @description The IANA time zone of a new account.
             * @default UTC
             */
            timezone?: string;
        };
        /** HealthResponse */
        HealthResponse: {
            /**
             * Status
             * @constant
             */
            status: "ok";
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
            readonly highlightId: string;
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
}
