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
    "/revision": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Tells whether replies that were kept are still cu… */
        get: operations["GetRevision"];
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
    "/auth/account-status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Whether an account was deleted, for a device that… */
        post: operations["PostAuthAccountStatus"];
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
    "/drivers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Finds drivers by name, best match first */
        get: operations["GetDrivers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rankings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A page of the national ranking, or of a club’s, a… */
        get: operations["GetRankings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/rankings/filters": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The clubs, regions and classes that have ranked d… */
        get: operations["GetRankingsFilters"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/drivers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A driver's career
         * @description A merged driver's old ID answers with the driver it was merged into.
         */
        get: operations["GetDriversId"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/drivers/{id}/compare/{otherId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Two drivers side by side */
        get: operations["GetDriversIdCompareOtherId"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Events, newest first */
        get: operations["GetEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/filters": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The years and regions that have events */
        get: operations["GetEventsFilters"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** An event and its classes */
        get: operations["GetEventsId"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/results": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A class's results, or every class's */
        get: operations["GetEventsIdResults"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/overall": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** An event's entries across classes, with their pla… */
        get: operations["GetEventsIdOverall"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/entry-list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** An event's entrants, with their ranks and paces t… */
        get: operations["GetEventsIdEntryList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/results/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One result, with its rating change explained */
        get: operations["GetResultsId"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ratings/record": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** How well ratings and paces foretold finishes */
        get: operations["GetRatingsRecord"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/class-index": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A season's index, or the newest earlier one */
        get: operations["GetClassIndex"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/rivals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The drivers that the user follows */
        get: operations["GetMeRivals"];
        put?: never;
        /** Follows a driver. The 101st answers 409. */
        post: operations["PostMeRivals"];
        /** Unfollows a driver */
        delete: operations["DeleteMeRivals"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Open, live and finished contests */
        get: operations["GetContests"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contests/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A contest, with the user's picks and score if sig… */
        get: operations["GetContestsId"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contests/{id}/picks/{classCode}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Picks a class's winner. Answers 423 once locked. */
        put: operations["PutContestsIdPicksClassCode"];
        post?: never;
        delete?: never;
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
    "/me/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The user's reports and their outcomes, newest fir… */
        get: operations["GetMeReports"];
        put?: never;
        /** Tells the operator that a result or profile is wr… */
        post: operations["PostMeReports"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/invitation/redeem": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Trades an invitation's secret for an operator's t… */
        post: operations["PostAuthInvitationRedeem"];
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
        FoundDriver: {
            id: string;
            name: string;
            /** @description The home region, or empty where unknown. */
            region: string;
            rank: number | null;
            /** @description How many drivers hold a national rank. */
            rankedCount: number;
            rating: number;
            ratingChange: number | null;
            shownChange: number | null;
            /** @enum {string|null} */
            ratingProvisional: "few-opponents" | "isolated" | null;
            pace: components["schemas"]["Pace"] | null;
            events: number;
            classWins: number;
            trophies: number;
            /** @description Class wins ÷ events, from 0 to 1. */
            winRate: number;
            usualClass: string | null;
            latestCar: string | null;
            firstSeason: number | null;
            lastSeason: number | null;
            match: {
                spelling: string | null;
                /** @description The classes, regions and cars that narrowed it. */
                details: string[];
                /** @description The matched beginnings of words, without accents. */
                marks: string[];
            };
            /** @description Given to namesakes whose rows would look alike. */
            lastEvent?: string;
        };
        Pace: {
            /** @description How far off the very top, on PAX time. Lower is quicker. */
            percent: number;
            /** @description One standard deviation, in the same unit. */
            plusMinus: number;
            provisional: boolean;
        };
        RankedDriver: {
            id: string;
            name: string;
            /** @description The home region, or empty where unknown. */
            region: string;
            rank: number | null;
            /** @description How many drivers hold a national rank. */
            rankedCount: number;
            rating: number;
            ratingChange: number | null;
            shownChange: number | null;
            /** @enum {string|null} */
            ratingProvisional: "few-opponents" | "isolated" | null;
            pace: components["schemas"]["Pace"] | null;
            events: number;
            classWins: number;
            trophies: number;
            /** @description Class wins ÷ events, from 0 to 1. */
            winRate: number;
            usualClass: string | null;
            latestCar: string | null;
            firstSeason: number | null;
            lastSeason: number | null;
            /** @description The rank in this list, which equals share. */
            place: number;
        };
        PaceScale: {
            /**
             * @description What a pace of 0 wins: an open class at the national championship, one at another national event, or top PAX at a club's event.
             * @enum {string}
             */
            zero: "championship" | "national" | "club";
            /** @description That club. Empty otherwise, or where its files name none. */
            club: string;
        };
        DriverProfile: {
            id: string;
            name: string;
            /** @description The home region, or empty where unknown. */
            region: string;
            rank: number | null;
            /** @description How many drivers hold a national rank. */
            rankedCount: number;
            rating: number;
            ratingChange: number | null;
            shownChange: number | null;
            /** @enum {string|null} */
            ratingProvisional: "few-opponents" | "isolated" | null;
            pace: components["schemas"]["Pace"] | null;
            events: number;
            classWins: number;
            trophies: number;
            /** @description Class wins ÷ events, from 0 to 1. */
            winRate: number;
            usualClass: string | null;
            latestCar: string | null;
            firstSeason: number | null;
            lastSeason: number | null;
            /** @description Oldest first. */
            ratingHistory: components["schemas"]["RatingPoint"][];
            peak: components["schemas"]["RatingPoint"] | null;
            ranks: {
                national: {
                    rank: number;
                    of: number;
                } | null;
                regional: {
                    rank: number;
                    of: number;
                    region: string;
                } | null;
                class: {
                    rank: number;
                    of: number;
                    classCode: string;
                } | null;
                pace: {
                    rank: number;
                    of: number;
                } | null;
                clubs: {
                    rank: number;
                    of: number;
                    club: string;
                    /** @enum {string} */
                    by: "rating" | "pace";
                }[];
                /** @description To become ranked: 0 for a ranked driver. */
                eventsNeeded: number;
                lapsesOn: string | null;
            };
            paceRecord: components["schemas"]["PaceRecord"] | null;
            /** @description Soonest first. */
            upcoming: components["schemas"]["UpcomingEntry"][];
            winRecord: components["schemas"]["WinRecord"];
            /** @description Newest first. */
            results: components["schemas"]["HistoryRow"][];
            /** @description Newest first. */
            seasons: components["schemas"]["Season"][];
            trophyCase: components["schemas"]["TrophyShelf"][];
            classes: components["schemas"]["Stint"][];
            cars: components["schemas"]["Stint"][];
            coneRecord: components["schemas"]["ConeRecord"] | null;
            opponents: components["schemas"]["Opponent"][];
        };
        WinRecord: {
            unopposedWins: number;
            /** @description Events at which somebody else started in the class. */
            contestedEvents: number;
            contestedWins: number;
            /** @description Class opponents, counted once for each meeting. */
            opponentsFaced: number;
            opponentsBeaten: number;
        };
        DriverSummary: {
            id: string;
            name: string;
            /** @description The home region, or empty where unknown. */
            region: string;
            rank: number | null;
            /** @description How many drivers hold a national rank. */
            rankedCount: number;
            rating: number;
            ratingChange: number | null;
            shownChange: number | null;
            /** @enum {string|null} */
            ratingProvisional: "few-opponents" | "isolated" | null;
            pace: components["schemas"]["Pace"] | null;
            events: number;
            classWins: number;
            trophies: number;
            /** @description Class wins ÷ events, from 0 to 1. */
            winRate: number;
            usualClass: string | null;
            latestCar: string | null;
            firstSeason: number | null;
            lastSeason: number | null;
        };
        Scoreline: {
            ahead: number;
            behind: number;
            tied: number;
        };
        RatingPoint: {
            date: string;
            /** @description After the event. */
            rating: number;
            change: number;
            shownChange: number;
            eventName: string;
            /** @description The result that moved the rating most. */
            resultId: string;
        };
        UpcomingEntry: {
            eventId: string;
            eventName: string;
            date: string;
            classCode: string;
            car: string;
            expected: components["schemas"]["ExpectedFinish"] | null;
        };
        HistoryRow: {
            id: string;
            eventId: string;
            eventName: string;
            date: string;
            /** @enum {string} */
            level: "local" | "regional" | "prosolo" | "national-tour" | "national-championship";
            classCode: string;
            carClass: string;
            car: string;
            /** @enum {string} */
            status: "finished" | "dnf" | "dns" | "dsq";
            position: number | null;
            fieldSize: number;
            overallPosition: number | null;
            overallFieldSize: number;
            driven: number | null;
            paceAfter: number | null;
            time: number | null;
            cones: number | null;
            win: boolean;
            trophy: boolean;
            ratingDelta: number | null;
            shownChange: number | null;
            /** @enum {string|null} */
            uncounted: "live" | "unrated" | "time-only" | null;
            conesCostWin: boolean;
            conesCostTrophy: boolean;
        };
        Season: {
            season: number;
            events: number;
            classWins: number;
            trophies: number;
            ratingChange: number | null;
            pace: number | null;
            paxPercentile: number | null;
            offTopPax: number | null;
        };
        TrophyShelf: {
            /** @enum {string} */
            level: "local" | "regional" | "prosolo" | "national-tour" | "national-championship";
            /** @description How many of the trophies are for first place. */
            wins: number;
            /** @description The best place first, then the newest. */
            resultIds: string[];
        };
        Stint: {
            name: string;
            events: number;
            classWins: number;
            trophies: number;
            firstSeason: number;
            lastSeason: number;
        };
        Opponent: {
            driver: components["schemas"]["DriverSummary"];
            /** @description Events at which the two started in one class. */
            classMeetings: number;
            /** @description Events that both started, in any classes. */
            sharedEvents: number;
            overall: components["schemas"]["Scoreline"];
            inClass: components["schemas"]["Scoreline"];
        };
        PaceRecord: {
            scale: components["schemas"]["PaceScale"];
            drives: number;
            change: number | null;
            trend: {
                from: number;
                since: string;
            } | null;
            best: {
                driven: number;
                resultId: string;
                eventName: string;
                date: string;
            } | null;
            consistency: number | null;
        };
        ConeRecord: {
            /** @description Those whose runs are known. */
            events: number;
            /** @description Timed runs and DNFs. */
            runs: number;
            cleanRuns: number;
            cones: number;
            winsLost: number;
            trophiesLost: number;
        };
        ExpectedFinish: {
            overall: {
                place: number;
                /** @description Entrants who have a pace. Newcomers cannot be placed. */
                of: number;
            };
            inClass: {
                place: number;
                /** @description Entrants who have a pace. Newcomers cannot be placed. */
                of: number;
            };
        };
        Comparison: {
            first: components["schemas"]["ComparedDriver"];
            second: components["schemas"]["ComparedDriver"];
            chance: number | null;
            overall: components["schemas"]["Scoreline"];
            inClass: components["schemas"]["Scoreline"];
            /** @description The events that both entered, newest first. */
            meetings: components["schemas"]["Meeting"][];
        };
        ComparedDriver: {
            id: string;
            name: string;
            /** @description The home region, or empty where unknown. */
            region: string;
            rank: number | null;
            /** @description How many drivers hold a national rank. */
            rankedCount: number;
            rating: number;
            ratingChange: number | null;
            shownChange: number | null;
            /** @enum {string|null} */
            ratingProvisional: "few-opponents" | "isolated" | null;
            pace: components["schemas"]["Pace"] | null;
            events: number;
            classWins: number;
            trophies: number;
            /** @description Class wins ÷ events, from 0 to 1. */
            winRate: number;
            usualClass: string | null;
            latestCar: string | null;
            firstSeason: number | null;
            lastSeason: number | null;
            ratingHistory: components["schemas"]["RatingPoint"][];
            peak: components["schemas"]["RatingPoint"] | null;
        };
        ComparedFinish: {
            resultId: string;
            classCode: string;
            /** @enum {string} */
            status: "finished" | "dnf" | "dns" | "dsq";
            position: number | null;
            overallPosition: number | null;
            paxTime: number | null;
        };
        Meeting: {
            eventId: string;
            eventName: string;
            date: string;
            first: components["schemas"]["ComparedFinish"];
            second: components["schemas"]["ComparedFinish"];
        };
        Event: {
            id: string;
            name: string;
            date: string;
            endDate: string;
            locationName: string;
            region: string;
            /** @enum {string} */
            level: "local" | "regional" | "prosolo" | "national-tour" | "national-championship";
            rated: boolean;
            /** @enum {string} */
            status: "scheduled" | "live" | "final";
            entrantCount: number;
        };
        Result: {
            id: string;
            eventId: string;
            driverId: string | null;
            driverName: string;
            classCode: string;
            carClass: string;
            position: number | null;
            /** @enum {string} */
            status: "finished" | "dnf" | "dns" | "dsq";
            car: string;
            number: string;
            runs: {
                course: number;
                raw: number | null;
                cones: number;
                /** @description True for every run that is not timed. */
                dnf: boolean;
                /** @enum {string} */
                status: "timed" | "dnf" | "rerun" | "dns" | "dsq";
                /** @description Part of the result's time. */
                counts: boolean;
            }[];
            bestRaw: number | null;
            cones: number | null;
            time: number | null;
            paxTime: number | null;
            gap: number | null;
            trophy: boolean;
            overallPosition: number | null;
            ratingDelta: number | null;
        };
        OverallRow: {
            /** @description The result's. */
            id: string;
            driverId: string | null;
            driverName: string;
            classCode: string;
            carClass: string;
            car: string;
            /** @enum {string} */
            status: "finished" | "dnf" | "dns" | "dsq";
            time: number | null;
            paxTime: number | null;
            overallPosition: number | null;
            rawPosition: number | null;
        };
        ListedEntrant: {
            /** @description The result's. */
            id: string;
            driverId: string | null;
            driverName: string;
            classCode: string;
            carClass: string;
            car: string;
            rank: number | null;
            pace: components["schemas"]["Pace"] | null;
        };
        ResultDetail: {
            id: string;
            eventId: string;
            driverId: string | null;
            driverName: string;
            classCode: string;
            carClass: string;
            position: number | null;
            /** @enum {string} */
            status: "finished" | "dnf" | "dns" | "dsq";
            car: string;
            number: string;
            runs: {
                course: number;
                raw: number | null;
                cones: number;
                /** @description True for every run that is not timed. */
                dnf: boolean;
                /** @enum {string} */
                status: "timed" | "dnf" | "rerun" | "dns" | "dsq";
                /** @description Part of the result's time. */
                counts: boolean;
            }[];
            bestRaw: number | null;
            cones: number | null;
            time: number | null;
            paxTime: number | null;
            gap: number | null;
            trophy: boolean;
            overallPosition: number | null;
            ratingDelta: number | null;
            event: components["schemas"]["Event"];
            driver: components["schemas"]["DriverSummary"] | null;
            className: string;
            indexed: boolean;
            counted: boolean;
            fieldSize: number;
            overallFieldSize: number;
            rawPosition: number | null;
            rawFieldSize: number;
            drive: components["schemas"]["Drive"] | null;
            /** @enum {string|null} */
            noDrive: "live" | "unrated" | "time-only" | "no-time" | "no-index" | "no-name" | "small-field" | "second-entry" | "stray" | null;
            gapToTrophy: number | null;
            /** @description The operator changed or added it after the import. */
            corrected: boolean;
            /** @description The driver has a better entry in this class. */
            secondEntry: boolean;
            source: {
                file: string;
                format: string;
            };
            rating: components["schemas"]["RatingChange"] | null;
        };
        Drive: {
            /** @description The drive, as a percentage off zero like a pace. */
            driven: number;
            expected: number | null;
            paceAfter: number;
            /** @description The median pace of the event's drivers. */
            fieldPace: number;
            /** @description The pace of the quickest of them. */
            quickestPace: number;
            scale: components["schemas"]["PaceScale"];
        };
        RatingChange: {
            before: number;
            /** @description After the event, with every class that the driver ran. */
            after: number;
            /** @description This class's part. The opponents and the others add up to it. */
            change: number;
            otherClasses: {
                classCode: string;
                change: number;
            }[];
            expectedPlace: number;
            /** @description Among those who were rated. */
            place: number;
            opponents: {
                driverId: string;
                name: string;
                rating: number;
                /** @enum {string} */
                outcome: "lost" | "tied" | "beat";
                points: number;
            }[];
            others: {
                count: number;
                points: number;
            };
        };
        Rival: {
            id: string;
            name: string;
            /** @description The home region, or empty where unknown. */
            region: string;
            rank: number | null;
            /** @description How many drivers hold a national rank. */
            rankedCount: number;
            rating: number;
            ratingChange: number | null;
            shownChange: number | null;
            /** @enum {string|null} */
            ratingProvisional: "few-opponents" | "isolated" | null;
            pace: components["schemas"]["Pace"] | null;
            events: number;
            classWins: number;
            trophies: number;
            /** @description Class wins ÷ events, from 0 to 1. */
            winRate: number;
            usualClass: string | null;
            latestCar: string | null;
            firstSeason: number | null;
            lastSeason: number | null;
            ratingGap: number | null;
            shownGap: number | null;
            sharedEvents: number | null;
            classRecord: {
                ahead: number;
                behind: number;
                tied: number;
            } | null;
            record: {
                ahead: number;
                behind: number;
                tied: number;
            } | null;
        };
        ContestSummary: {
            id: string;
            eventId: string;
            event: components["schemas"]["Event"];
            /** @enum {string} */
            status: "open" | "locked" | "live" | "final";
            /** Format: date-time */
            lockAt: string;
            classes: string[];
        };
        Contest: {
            id: string;
            eventId: string;
            event: components["schemas"]["Event"];
            /** @enum {string} */
            status: "open" | "locked" | "live" | "final";
            /** Format: date-time */
            lockAt: string;
            classes: string[];
            fields: {
                code: string;
                name: string;
                /** @description While open. Best rated first. */
                entrants: {
                    driverId: string;
                    name: string;
                    car: string;
                    rating: number;
                }[];
                /** @description `name` is empty where the file gave none. */
                leaders: {
                    driverId: string;
                    name: string;
                    time: number | null;
                }[];
            }[];
            /** @description The user's own. Nobody else's are ever shown. */
            picks: {
                driverId: string;
                name: string;
                classCode: string;
                /**
                 * @description `first` earns the point.
                 * @enum {string}
                 */
                state: "entered" | "first" | "moved" | "withdrew";
            }[];
            score: {
                points: number;
                correct: number;
                rank: number;
            } | null;
            playerCount: number | null;
            /** @description The first 50 players, and the user. A player with no claimed driver has no name. */
            standings: {
                rank: number;
                name: string | null;
                points: number;
                you: boolean;
            }[];
        };
        Report: {
            id: string;
            /** @enum {string} */
            kind: "not-mine" | "also-me" | "wrong-result" | "withhold";
            words: string;
            /** Format: date-time */
            createdAt: string;
            driver: {
                id: string;
                name: string;
            } | null;
            claimedDriver: {
                id: string;
                name: string;
            } | null;
            result: {
                id: string;
                eventId: string;
                eventName: string;
                date: string;
                classCode: string;
            } | null;
            /** @enum {string|null} */
            ruling: "split" | "merge" | "hide" | "corrected" | "decline" | null;
            /** @description The operator's words. */
            reply: string;
            /** Format: date-time */
            settledAt: string | null;
        };
        QueuedReport: {
            id: string;
            /** @enum {string} */
            kind: "not-mine" | "also-me" | "wrong-result" | "withhold";
            words: string;
            /** Format: date-time */
            createdAt: string;
            driver: {
                id: string;
                name: string;
            } | null;
            claimedDriver: {
                id: string;
                name: string;
            } | null;
            result: {
                id: string;
                eventId: string;
                eventName: string;
                date: string;
                classCode: string;
            } | null;
            /** @enum {string|null} */
            ruling: "split" | "merge" | "hide" | "corrected" | "decline" | null;
            /** @description The operator's words. */
            reply: string;
            /** Format: date-time */
            settledAt: string | null;
            /**
             * @description The ruling that grants it.
             * @enum {string}
             */
            remedy: "split" | "merge" | "corrected" | "hide";
            rulingId: string | null;
            reporter: {
                id: string;
                /** Format: date-time */
                since: string;
                emailProven: boolean;
                reports: number;
                declined: number;
            };
            /** @description What to weigh before ruling. */
            notes: string[];
            dossiers: {
                id: string;
                name: string;
                hidden: boolean;
                region: string;
                resultCount: number;
                seasons: string;
                printedNames: string[];
                towns: string[];
                memberNumbers: string[];
                latestCar: string;
            }[];
            printed: {
                id: string;
                date: string;
                eventName: string;
                classCode: string;
                car: string;
                name: string;
                town: string;
                region: string;
                memberNumber: string;
            } | null;
            detail: components["schemas"]["Result"] | null;
        };
        FilePlan: {
            file: string;
            /**
             * @description For its event. It is `waiting` on its own questions, or on those of another file.
             * @enum {string}
             */
            outcome: "added" | "replaced" | "unchanged" | "waiting" | "refused";
            because: string | null;
            message: string | null;
            eventId: string | null;
            event: {
                name: string;
                date: string;
                locationName: string;
                region: string;
                /** @enum {string} */
                level: "local" | "regional" | "prosolo" | "national-tour" | "national-championship";
                rated: boolean;
                /** @enum {string} */
                status: "scheduled" | "live" | "final";
            } | null;
            /** @description In the file. */
            results: number;
            /** @description To a replaced event, on the last of its files. */
            changes: string[];
            warnings: string[];
            questions: components["schemas"]["Question"][];
        };
        Question: {
            /** @description The key of its answer, the same each time the file is read. */
            id: string;
            /** @description The kind of doubt. */
            code: string;
            /** @description Names the column or the rows, and what would settle it. */
            message: string;
            samples?: string[];
            choices: {
                answer: string;
                label: string;
            }[];
            /**
             * @description Set where an answer can be typed.
             * @enum {string}
             */
            typed?: "date" | "text";
            /** @description The likeliest answer. */
            guess?: string;
            /** @description Set where the answer holds for every file with the same header. */
            headerKey?: string;
        };
        ResultLine: {
            name: string;
            classCode: string;
            carClass: string | null;
            number: string;
            car: string;
            position: number | null;
            /** @enum {string} */
            status: "finished" | "dnf" | "dns" | "dsq";
            trophy: boolean;
            time: number | null;
            paxTime: number | null;
            runs: {
                course: number;
                raw: number | null;
                cones: number;
                /** @description True for any run that does not count. */
                dnf: boolean;
            }[];
        };
        Original: {
            id: string;
            eventId: string;
            fileName: string;
            size: number;
            importedAt: string;
            /** @description Its event has results from it now. */
            stands: boolean;
            given: {
                name?: string;
                date?: string & (unknown & unknown);
                region?: string;
                locationName?: string;
                /** @enum {string} */
                level?: "local" | "regional" | "prosolo" | "national-tour" | "national-championship";
                rated?: boolean;
                /** @enum {string} */
                status?: "live" | "final";
            };
            answers: {
                [key: string]: string;
            };
        };
        Operator: {
            id: string | null;
            name: string;
            club: string | null;
        };
        Invitation: {
            operator: components["schemas"]["Operator"];
            /** @description It is not shown again. Its secret follows `#invite=`. */
            link: string;
            /** Format: date-time */
            expiresAt: string;
            events: number | null;
        };
        OperatorChange: {
            id: string;
            by: components["schemas"]["Operator"];
            eventId: string | null;
            eventName: string | null;
            summary: string;
            /** @description How often it was made in a row, as a live file is. */
            times: number;
            /**
             * Format: date-time
             * @description The last time.
             */
            madeAt: string;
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
                        /** @description Who runs it, and how to reach them */
                        operator: {
                            name: string | null;
                            contact: string | null;
                        };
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
    GetRevision: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /revision Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @description Changes with the results, and daily, since ranks lapse. */
                        revision: string;
                        rulings: string | null;
                    };
                };
            };
            /** @description GET /revision Negative response */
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
                    "application/json": {
                        /** @description The address had no account, so the link makes one */
                        newAccount: boolean;
                    };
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
                        /** @description The address had no account, so the link makes one */
                        newAccount: boolean;
                        /** @description As the address's first link, it removed the password */
                        passwordDropped: boolean;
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
    PostAuthAccountStatus: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description POST /auth/account-status Request body */
        requestBody: {
            content: {
                "application/json": {
                    /** @description The user's `id`, `@` and `createdAt` */
                    owner: string;
                };
            };
        };
        responses: {
            /** @description POST /auth/account-status Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        deleted: boolean;
                    };
                };
            };
            /** @description POST /auth/account-status Negative response */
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
    GetDrivers: {
        parameters: {
            query: {
                /** @description Only the first 100 characters are read. */
                q: string;
                /** @description More than 50 gives 50. */
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /drivers Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["FoundDriver"][];
                        /** @description More drivers match than the limit allows. */
                        more: boolean;
                        /** @description Clubs of that name, which have a ranking. */
                        clubs: {
                            value: string;
                            /** @description How many drivers it would list. */
                            count: number;
                        }[];
                    };
                };
            };
            /** @description GET /drivers Negative response */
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
    GetRankings: {
        parameters: {
            query?: {
                /** @description By default pace for a club, and otherwise rating. */
                by?: "rating" | "pace";
                /** @description Only this club’s regulars, wherever they live. */
                club?: string;
                /** @description Only drivers with this home region. */
                region?: string;
                /** @description Only drivers with this usual class. */
                class?: string;
                /** @description Only drivers who have run a national event. */
                national?: string;
                /** @description GET /rankings Parameter */
                offset?: number;
                /** @description GET /rankings Parameter */
                limit?: number;
                /** @description Gives the page that holds this driver, if one does. */
                driver?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /rankings Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["RankedDriver"][];
                        /** @enum {string} */
                        by: "rating" | "pace";
                        scale: components["schemas"]["PaceScale"] | null;
                        total: number;
                        /** @description Ranked drivers whose pace is provisional, or on another scale. */
                        leftOut: number;
                        offset: number;
                        previousOffset: number | null;
                        nextOffset: number | null;
                        /** @description Pages make one list only if they have the same. */
                        revision: string;
                    };
                };
            };
            /** @description GET /rankings Negative response */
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
    GetRankingsFilters: {
        parameters: {
            query?: {
                /** @description By default pace for a club, and otherwise rating. */
                by?: "rating" | "pace";
                /** @description Only this club’s regulars, wherever they live. */
                club?: string;
                /** @description Only drivers with this home region. */
                region?: string;
                /** @description Only drivers with this usual class. */
                class?: string;
                /** @description Only drivers who have run a national event. */
                national?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /rankings/filters Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        regions: {
                            value: string;
                            /** @description How many drivers it would list. */
                            count: number;
                        }[];
                        classes: {
                            value: string;
                            /** @description How many drivers it would list. */
                            count: number;
                        }[];
                        /** @description Every club, with the number of its regulars. */
                        clubs: {
                            value: string;
                            /** @description How many drivers it would list. */
                            count: number;
                        }[];
                    };
                };
            };
            /** @description GET /rankings/filters Negative response */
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
    GetDriversId: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description GET /drivers/:id Parameter */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /drivers/:id Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DriverProfile"];
                };
            };
            /** @description GET /drivers/:id Negative response */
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
    GetDriversIdCompareOtherId: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description GET /drivers/:id/compare/:otherId Parameter */
                id: string;
                /** @description GET /drivers/:id/compare/:otherId Parameter */
                otherId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /drivers/:id/compare/:otherId Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Comparison"];
                };
            };
            /** @description GET /drivers/:id/compare/:otherId Negative response */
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
    GetEvents: {
        parameters: {
            query?: {
                /** @description Words of the name, location or region. */
                q?: string;
                /** @description GET /events Parameter */
                year?: number;
                /** @description GET /events Parameter */
                region?: string;
                /** @description GET /events Parameter */
                offset?: number;
                /** @description GET /events Parameter */
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /events Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Event"][];
                        total: number;
                        nextOffset: number | null;
                    };
                };
            };
            /** @description GET /events Negative response */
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
    GetEventsFilters: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /events/filters Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        years: number[];
                        regions: string[];
                    };
                };
            };
            /** @description GET /events/filters Negative response */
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
    GetEventsId: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description GET /events/:id Parameter */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /events/:id Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        name: string;
                        date: string;
                        endDate: string;
                        locationName: string;
                        region: string;
                        /** @enum {string} */
                        level: "local" | "regional" | "prosolo" | "national-tour" | "national-championship";
                        rated: boolean;
                        /** @enum {string} */
                        status: "scheduled" | "live" | "final";
                        entrantCount: number;
                        classes: {
                            code: string;
                            name: string;
                            entrantCount: number;
                            counted: boolean;
                            indexed: boolean;
                        }[];
                    };
                };
            };
            /** @description GET /events/:id Negative response */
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
    GetEventsIdResults: {
        parameters: {
            query?: {
                /** @description GET /events/:id/results Parameter */
                class?: string;
            };
            header?: never;
            path: {
                /** @description GET /events/:id/results Parameter */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /events/:id/results Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Result"][];
                    };
                };
            };
            /** @description GET /events/:id/results Negative response */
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
    GetEventsIdOverall: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description GET /events/:id/overall Parameter */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /events/:id/overall Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["OverallRow"][];
                    };
                };
            };
            /** @description GET /events/:id/overall Negative response */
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
    GetEventsIdEntryList: {
        parameters: {
            query?: {
                /** @description Adds where this entrant is expected to finish. */
                driver?: string;
            };
            header?: never;
            path: {
                /** @description GET /events/:id/entry-list Parameter */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /events/:id/entry-list Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @description Quickest first, and then those with no pace. */
                        items: components["schemas"]["ListedEntrant"][];
                        scale: components["schemas"]["PaceScale"] | null;
                        /** @description For the driver asked about. */
                        expected: components["schemas"]["ExpectedFinish"] | null;
                    };
                };
            };
            /** @description GET /events/:id/entry-list Negative response */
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
    GetResultsId: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description GET /results/:id Parameter */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /results/:id Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ResultDetail"];
                };
            };
            /** @description GET /results/:id Negative response */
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
    GetRatingsRecord: {
        parameters: {
            query?: {
                /** @description The first season to test. By default, the last five are. */
                from?: number;
                /** @description The last season to test. */
                to?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /ratings/record Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        since: number | null;
                        until: number | null;
                        /** @description Pairs of finishers in one class. */
                        pairs: number;
                        /** @description Those in which the higher rated finished ahead. */
                        correct: number;
                        accuracy: number | null;
                        /** @description How often each measure foretold who would be ahead on PAX time. */
                        onPax: {
                            /** @enum {string} */
                            pairing: "club-across-classes" | "club-same-class" | "national-across-classes" | "national-same-class" | "first-national";
                            pairs: number;
                            /** @description From 0 to 1. */
                            rating: number;
                            /** @description From 0 to 1. */
                            pace: number;
                        }[];
                        /** @description How often the favourite was ahead, by their chance. Tenth 7 is 70% up to 80%. */
                        calibration: {
                            tenth: number;
                            pairs: number;
                            /** @description From 0 to 1. */
                            foretold: number;
                            /** @description From 0 to 1. */
                            happened: number;
                        }[];
                    };
                };
            };
            /** @description GET /ratings/record Negative response */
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
    GetClassIndex: {
        parameters: {
            query?: {
                /** @description This year, unless given. */
                season?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /class-index Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            season: number;
                            classCode: string;
                            name: string;
                            index: number;
                        }[];
                        season: number;
                    };
                };
            };
            /** @description GET /class-index Negative response */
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
    GetMeRivals: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /me/rivals Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Rival"][];
                    };
                };
            };
            /** @description GET /me/rivals Negative response */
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
    PostMeRivals: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description POST /me/rivals Request body */
        requestBody: {
            content: {
                "application/json": {
                    driverId: string;
                };
            };
        };
        responses: {
            /** @description POST /me/rivals Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description POST /me/rivals Negative response */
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
    DeleteMeRivals: {
        parameters: {
            query: {
                /** @description DELETE /me/rivals Parameter */
                driverId: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description DELETE /me/rivals Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description DELETE /me/rivals Negative response */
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
    GetContests: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /contests Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ContestSummary"][];
                    };
                };
            };
            /** @description GET /contests Negative response */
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
    GetContestsId: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description GET /contests/:id Parameter */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /contests/:id Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Contest"];
                };
            };
            /** @description GET /contests/:id Negative response */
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
    PutContestsIdPicksClassCode: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description PUT /contests/:id/picks/:classCode Parameter */
                id: string;
                /** @description PUT /contests/:id/picks/:classCode Parameter */
                classCode: string;
            };
            cookie?: never;
        };
        /** @description PUT /contests/:id/picks/:classCode Request body */
        requestBody: {
            content: {
                "application/json": {
                    driverId: string;
                };
            };
        };
        responses: {
            /** @description PUT /contests/:id/picks/:classCode Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        contestId: string;
                        classCode: string;
                        driverId: string;
                        /** Format: date-time */
                        updatedAt: string;
                    };
                };
            };
            /** @description PUT /contests/:id/picks/:classCode Negative response */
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
                        restored: boolean;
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
                    /** @description Refuse with 412 if anything changed since this cursor */
                    since?: string;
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
    GetMeReports: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /me/reports Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Report"][];
                    };
                };
            };
            /** @description GET /me/reports Negative response */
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
    PostMeReports: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description POST /me/reports Request body */
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    kind: "not-mine" | "wrong-result";
                    resultId: string;
                    /** @default  */
                    words?: string;
                } | {
                    /** @enum {string} */
                    kind: "also-me" | "withhold";
                    driverId: string;
                    /** @default  */
                    words?: string;
                };
            };
        };
        responses: {
            /** @description POST /me/reports Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            /** @description POST /me/reports Negative response */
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
    PostAuthInvitationRedeem: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description POST /auth/invitation/redeem Request body */
        requestBody: {
            content: {
                "application/json": {
                    secret: string;
                };
            };
        };
        responses: {
            /** @description POST /auth/invitation/redeem Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        token: string;
                        operator: components["schemas"]["Operator"];
                    };
                };
            };
            /** @description POST /auth/invitation/redeem Negative response */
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
