// Made by `npm run api:types`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Answers once the server is ready */
        get: operations["GetHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/server": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** What this server offers */
        get: operations["GetServer"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Makes an account and signs it in */
        post: operations["PostAuthSignup"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Signs in with a password */
        post: operations["PostAuthLogin"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/magic-link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mails a sign-in link */
        post: operations["PostAuthMagicLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/magic-link/redeem": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Signs in with a link's token */
        post: operations["PostAuthMagicLinkRedeem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ends this session */
        post: operations["PostAuthLogout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The signed-in user */
        get: operations["GetMe"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Changes the units */
        patch: operations["PatchMe"];
        trace?: never;
    };
    "/me/driver": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Claims a driver, or with null none */
        put: operations["PutMeDriver"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Sets a password and ends other sessions */
        put: operations["PutMePassword"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/data": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Everything stored about the user */
        get: operations["GetMeData"];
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
        /** Deletes the user and all their data */
        delete: operations["DeleteAccount"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/notebook": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** What changed in the notebook since a cursor, a pa… */
        get: operations["GetMeNotebook"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/notebook/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Merges changed events and runs, and returns the v… */
        post: operations["PostMeNotebookSync"];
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
        Refusal: {
            message: string;
        };
        User: {
            id: string;
            email: string;
            driverId: string | null;
            /** @enum {string} */
            pressureUnit: "psi" | "bar";
            /** @enum {string} */
            tempUnit: "F" | "C";
            createdAt: string;
            hasPassword: boolean;
            /** @description Whether this session must give it to set another */
            needsCurrentPassword: boolean;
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
    GetHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /health Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        status: "ok";
                    };
                };
            };
            /** @description GET /health Negative response */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Refusal"];
                };
            };
        };
    };
    GetServer: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /server Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @description The results are fictional */
                        demo: boolean;
                        /** @description Sign-in links can be sent */
                        magicLink: boolean;
                    };
                };
            };
            /** @description GET /server Negative response */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Refusal"];
                };
            };
        };
    };
    PostAuthSignup: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description POST /auth/signup Request body */
        requestBody: {
            content: {
                "application/json": {
                    /** @example driver@example.org */
                    email: string;
                    password: string;
                };
            };
        };
        responses: {
            /** @description POST /auth/signup Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        token: string;
                        user: components["schemas"]["User"];
                    };
                };
            };
            /** @description POST /auth/signup Negative response */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Refusal"];
                };
            };
        };
    };
    PostAuthLogin: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description POST /auth/login Request body */
        requestBody: {
            content: {
                "application/json": {
                    /** @example driver@example.org */
                    email: string;
                    password: string;
                };
            };
        };
        responses: {
            /** @description POST /auth/login Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        token: string;
                        user: components["schemas"]["User"];
                    };
                };
            };
            /** @description POST /auth/login Negative response */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Refusal"];
                };
            };
        };
    };
    PostAuthMagicLink: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description POST /auth/magic-link Request body */
        requestBody: {
            content: {
                "application/json": {
                    /** @example driver@example.org */
                    email: string;
                };
            };
        };
        responses: {
            /** @description POST /auth/magic-link Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description POST /auth/magic-link Negative response */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Refusal"];
                };
            };
        };
    };
    PostAuthMagicLinkRedeem: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description POST /auth/magic-link/redeem Request body */
        requestBody: {
            content: {
                "application/json": {
                    token: string;
                };
            };
        };
        responses: {
            /** @description POST /auth/magic-link/redeem Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        token: string;
                        user: components["schemas"]["User"];
                    };
                };
            };
            /** @description POST /auth/magic-link/redeem Negative response */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Refusal"];
                };
            };
        };
    };
    PostAuthLogout: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description POST /auth/logout Request body */
        requestBody?: {
            content: {
                "application/json": Record<string, never>;
            };
        };
        responses: {
            /** @description POST /auth/logout Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description POST /auth/logout Negative response */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Refusal"];
                };
            };
        };
    };
    GetMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /me Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description GET /me Negative response */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Refusal"];
                };
            };
        };
    };
    PatchMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description PATCH /me Request body */
        requestBody?: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    pressureUnit?: "psi" | "bar";
                    /** @enum {string} */
                    tempUnit?: "F" | "C";
                };
            };
        };
        responses: {
            /** @description PATCH /me Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description PATCH /me Negative response */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Refusal"];
                };
            };
        };
    };
    PutMeDriver: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description PUT /me/driver Request body */
        requestBody: {
            content: {
                "application/json": {
                    driverId: string | null;
                };
            };
        };
        responses: {
            /** @description PUT /me/driver Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description PUT /me/driver Negative response */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Refusal"];
                };
            };
        };
    };
    PutMePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description PUT /me/password Request body */
        requestBody: {
            content: {
                "application/json": {
                    password: string;
                    currentPassword?: string;
                };
            };
        };
        responses: {
            /** @description PUT /me/password Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description PUT /me/password Negative response */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Refusal"];
                };
            };
        };
    };
    GetMeData: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /me/data Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        version: number;
                        account: components["schemas"]["User"];
                    } & {
                        [key: string]: unknown;
                    };
                };
            };
            /** @description GET /me/data Negative response */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Refusal"];
                };
            };
        };
    };
    DeleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description DELETE /account Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description DELETE /account Negative response */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Refusal"];
                };
            };
        };
    };
    GetMeNotebook: {
        parameters: {
            query?: {
                /** @description GET /me/notebook Parameter */
                since?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /me/notebook Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        events: {
                            /** Format: uuid */
                            id: string;
                            title: string;
                            /** Format: date */
                            date: string;
                            eventId: string | null;
                            /** Format: date-time */
                            updatedAt: string;
                            deleted: boolean;
                        }[];
                        runs: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            notebookEventId: string;
                            runNumber: number;
                            rawTime: number | null;
                            cones: number;
                            dnf: boolean;
                            pressuresCold: {
                                fl: number | null;
                                fr: number | null;
                                rl: number | null;
                                rr: number | null;
                            };
                            pressuresHot: {
                                fl: number | null;
                                fr: number | null;
                                rl: number | null;
                                rr: number | null;
                            };
                            trackTemp: number | null;
                            ambientTemp: number | null;
                            swayFront: string;
                            swayRear: string;
                            shocks: {
                                fl: number | null;
                                fr: number | null;
                                rl: number | null;
                                rr: number | null;
                            };
                            notes: string;
                            /** Format: date-time */
                            updatedAt: string;
                            deleted: boolean;
                        }[];
                        cursor: string;
                        more: boolean;
                        full: boolean;
                    };
                };
            };
            /** @description GET /me/notebook Negative response */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Refusal"];
                };
            };
        };
    };
    PostMeNotebookSync: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description POST /me/notebook/sync Request body */
        requestBody?: {
            content: {
                "application/json": {
                    /** @default [] */
                    events?: {
                        /** Format: uuid */
                        id: string;
                        title: string;
                        /** Format: date */
                        date: string;
                        eventId: string | null;
                        /** Format: date-time */
                        updatedAt: string;
                        deleted: boolean;
                    }[];
                    /** @default [] */
                    runs?: {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        notebookEventId: string;
                        runNumber: number;
                        rawTime: number | null;
                        cones: number;
                        dnf: boolean;
                        pressuresCold: {
                            fl: number | null;
                            fr: number | null;
                            rl: number | null;
                            rr: number | null;
                        };
                        pressuresHot: {
                            fl: number | null;
                            fr: number | null;
                            rl: number | null;
                            rr: number | null;
                        };
                        trackTemp: number | null;
                        ambientTemp: number | null;
                        swayFront: string;
                        swayRear: string;
                        shocks: {
                            fl: number | null;
                            fr: number | null;
                            rl: number | null;
                            rr: number | null;
                        };
                        notes: string;
                        /** Format: date-time */
                        updatedAt: string;
                        deleted: boolean;
                    }[];
                };
            };
        };
        responses: {
            /** @description POST /me/notebook/sync Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        events: {
                            /** Format: uuid */
                            id: string;
                            title: string;
                            /** Format: date */
                            date: string;
                            eventId: string | null;
                            /** Format: date-time */
                            updatedAt: string;
                            deleted: boolean;
                        }[];
                        runs: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            notebookEventId: string;
                            runNumber: number;
                            rawTime: number | null;
                            cones: number;
                            dnf: boolean;
                            pressuresCold: {
                                fl: number | null;
                                fr: number | null;
                                rl: number | null;
                                rr: number | null;
                            };
                            pressuresHot: {
                                fl: number | null;
                                fr: number | null;
                                rl: number | null;
                                rr: number | null;
                            };
                            trackTemp: number | null;
                            ambientTemp: number | null;
                            swayFront: string;
                            swayRear: string;
                            shocks: {
                                fl: number | null;
                                fr: number | null;
                                rl: number | null;
                                rr: number | null;
                            };
                            notes: string;
                            /** Format: date-time */
                            updatedAt: string;
                            deleted: boolean;
                        }[];
                    };
                };
            };
            /** @description POST /me/notebook/sync Negative response */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Refusal"];
                };
            };
        };
    };
}
