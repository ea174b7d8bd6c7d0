// Made by `npm run api:types`. Do not edit.

export interface paths {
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
    "/operator/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Drivers' reports, with their evidence
         * @description A club's operator may call it too, within their club.
         */
        get: operations["GetOperatorReports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/reports/{id}/ruling": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Settles a report
         * @description A club's operator may call it too, within their club.
         */
        post: operations["PostOperatorReportsIdRuling"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The events that this operator may change, newest …
         * @description A club's operator may call it too, within their club.
         */
        get: operations["GetOperatorEvents"];
        put?: never;
        /**
         * Imports one event at once, or refuses with its qu…
         * @description A club's operator may call it too, within their club.
         */
        post: operations["PostOperatorEvents"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Starts an import, which lapses after an idle hour
         * @description A club's operator may call it too, within their club.
         */
        post: operations["PostOperatorImports"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/imports/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * How far a plan or a publication has got
         * @description A club's operator may call it too, within their club.
         */
        get: operations["GetOperatorImportsId"];
        put?: never;
        post?: never;
        /**
         * Ends an import. What it published stays
         * @description A club's operator may call it too, within their club.
         */
        delete: operations["DeleteOperatorImportsId"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/imports/{id}/files": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Adds a file or a zip to an import
         * @description A club's operator may call it too, within their club.
         */
        post: operations["PostOperatorImportsIdFiles"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/imports/{id}/plan": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * What would become of each file, and the doubts
         * @description A club's operator may call it too, within their club.
         */
        post: operations["PostOperatorImportsIdPlan"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/imports/{id}/results": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A file's event as the last plan would leave it
         * @description A club's operator may call it too, within their club.
         */
        get: operations["GetOperatorImportsIdResults"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/imports/{id}/publish": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Plans again, and publishes what is in no doubt
         * @description A club's operator may call it too, within their club.
         */
        post: operations["PostOperatorImportsIdPublish"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/originals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The kept files, oldest first
         * @description A club's operator may call it too, within their club.
         */
        get: operations["GetOperatorOriginals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/originals/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A kept file, as it was imported
         * @description A club's operator may call it too, within their club.
         */
        get: operations["GetOperatorOriginalsId"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/events/{id}/reread": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reads an event's kept files again
         * @description A club's operator may call it too, within their club.
         */
        post: operations["PostOperatorEventsIdReread"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/publish": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Rates and shows deferred imports
         * @description A club's operator may call it too, within their club.
         */
        post: operations["PostOperatorPublish"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/class-index": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Imports a class index table from CSV */
        post: operations["PostOperatorClassIndex"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/events/deleted": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The deleted events that can be restored, the last…
         * @description A club's operator may call it too, within their club.
         */
        get: operations["GetOperatorEventsDeleted"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/events/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * An event, if this operator may change it
         * @description A club's operator may call it too, within their club.
         */
        get: operations["GetOperatorEventsId"];
        put?: never;
        post?: never;
        /**
         * Deletes an event, which can be restored
         * @description A club's operator may call it too, within their club.
         */
        delete: operations["DeleteOperatorEventsId"];
        options?: never;
        head?: never;
        /**
         * Corrects an event's details
         * @description A club's operator may call it too, within their club.
         */
        patch: operations["PatchOperatorEventsId"];
        trace?: never;
    };
    "/operator/events/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Brings back a deleted event with its results, edi…
         * @description A club's operator may call it too, within their club.
         */
        post: operations["PostOperatorEventsIdRestore"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/events/{id}/results": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Adds a result to an event
         * @description A club's operator may call it too, within their club.
         */
        post: operations["PostOperatorEventsIdResults"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/results/{id}": {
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
         * Takes a result out of its event
         * @description A club's operator may call it too, within their club.
         */
        delete: operations["DeleteOperatorResultsId"];
        options?: never;
        head?: never;
        /**
         * Corrects a result, and places its class again
         * @description A club's operator may call it too, within their club.
         */
        patch: operations["PatchOperatorResultsId"];
        trace?: never;
    };
    "/operator/edits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The edits in force, oldest first
         * @description A club's operator may call it too, within their club.
         */
        get: operations["GetOperatorEdits"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/edits/{id}": {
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
         * Undoes an edit
         * @description A club's operator may call it too, within their club.
         */
        delete: operations["DeleteOperatorEditsId"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/drivers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Drivers by printed name, hidden ones too
         * @description A club's operator may call it too, within their club.
         */
        get: operations["GetOperatorDrivers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/drivers/doubtful": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Pairs of drivers who may be one person, ranked an…
         * @description A club's operator may call it too, within their club.
         */
        get: operations["GetOperatorDriversDoubtful"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/drivers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A driver's results, as the files printed them
         * @description A club's operator may call it too, within their club.
         */
        get: operations["GetOperatorDriversId"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/rulings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The rulings in force, oldest first
         * @description A club's operator may call it too, within their club.
         */
        get: operations["GetOperatorRulings"];
        put?: never;
        /**
         * Merges, keeps apart, splits, renames or hides dri…
         * @description A club's operator may call it too, within their club.
         */
        post: operations["PostOperatorRulings"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/rulings/{id}": {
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
         * Undoes a ruling
         * @description A club's operator may call it too, within their club.
         */
        delete: operations["DeleteOperatorRulingsId"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/contests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The contests that this operator may change
         * @description A club's operator may call it too, within their club.
         */
        get: operations["GetOperatorContests"];
        put?: never;
        /**
         * Opens a contest on a scheduled event
         * @description A club's operator may call it too, within their club.
         */
        post: operations["PostOperatorContests"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/contests/deleted": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The deleted contests that can be restored
         * @description A club's operator may call it too, within their club.
         */
        get: operations["GetOperatorContestsDeleted"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/contests/{id}": {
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
         * Deletes a contest, keeping its picks
         * @description A club's operator may call it too, within their club.
         */
        delete: operations["DeleteOperatorContestsId"];
        options?: never;
        head?: never;
        /**
         * Moves the lock time, or with none locks now
         * @description A club's operator may call it too, within their club.
         */
        patch: operations["PatchOperatorContestsId"];
        trace?: never;
    };
    "/operator/contests/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Brings back a deleted contest with its picks
         * @description A club's operator may call it too, within their club.
         */
        post: operations["PostOperatorContestsIdRestore"];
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
    "/operator/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Who this token is, and the club that it is kept to
         * @description A club's operator may call it too, within their club.
         */
        get: operations["GetOperatorMe"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/me/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * An invitation for another of my own devices
         * @description A club's operator may call it too, within their club.
         */
        post: operations["PostOperatorMeInvitations"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/me/token": {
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
         * Signs this device out. The data folder's token st…
         * @description A club's operator may call it too, within their club.
         */
        delete: operations["DeleteOperatorMeToken"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/operators": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Everyone who has been invited, oldest first */
        get: operations["GetOperatorOperators"];
        put?: never;
        /** Invites an operator, for everything or for one cl… */
        post: operations["PostOperatorOperators"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/operators/{id}/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Invites an operator again, as after a cleared bro… */
        post: operations["PostOperatorOperatorsIdInvitations"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/operators/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Withdraws an operator's access, at once and on ev… */
        delete: operations["DeleteOperatorOperatorsId"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Who changed what, newest first
         * @description A club's operator may call it too, within their club.
         */
        get: operations["GetOperatorChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/sign-in-links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Makes a sign-in link for a user's account, and ma… */
        post: operations["PostOperatorSignInLinks"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/backup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The whole database as a backup file */
        get: operations["GetOperatorBackup"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/operator/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Fills the database from a backup file */
        post: operations["PostOperatorRestore"];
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
    GetOperatorReports: {
        parameters: {
            query?: {
                /** @description GET /operator/reports Parameter */
                status?: "open" | "settled";
                /** @description GET /operator/reports Parameter */
                offset?: number;
                /** @description GET /operator/reports Parameter */
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /operator/reports Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["QueuedReport"][];
                        total: number;
                    };
                };
            };
            /** @description GET /operator/reports Negative response */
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
    PostOperatorReportsIdRuling: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description POST /operator/reports/:id/ruling Parameter */
                id: string;
            };
            cookie?: never;
        };
        /** @description POST /operator/reports/:id/ruling Request body */
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    ruling: "split" | "merge" | "hide" | "corrected" | "decline";
                    /** @default  */
                    reply?: string;
                };
            };
        };
        responses: {
            /** @description POST /operator/reports/:id/ruling Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QueuedReport"];
                };
            };
            /** @description POST /operator/reports/:id/ruling Negative response */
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
    GetOperatorEvents: {
        parameters: {
            query?: {
                /** @description Words of the name, location or region. */
                q?: string;
                /** @description GET /operator/events Parameter */
                year?: number;
                /** @description GET /operator/events Parameter */
                region?: string;
                /** @description GET /operator/events Parameter */
                offset?: number;
                /** @description GET /operator/events Parameter */
                limit?: number;
                /** @description GET /operator/events Parameter */
                status?: "scheduled" | "live" | "final";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /operator/events Positive response */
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
            /** @description GET /operator/events Negative response */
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
    PostOperatorEvents: {
        parameters: {
            query: {
                name?: string;
                date?: string & (unknown & unknown);
                region?: string;
                locationName?: string;
                level?: "local" | "regional" | "prosolo" | "national-tour" | "national-championship";
                rated?: string;
                status?: "live" | "final";
                file: string;
                replace?: string;
                event?: string;
                answer?: string | string[];
                hold?: string;
                defer?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description POST /operator/events Request body */
        requestBody: {
            content: {
                "application/octet-stream": unknown;
            };
        };
        responses: {
            /** @description POST /operator/events Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        outcome: "added" | "replaced" | "unchanged" | "held";
                        eventId: string;
                        name: string;
                        date: string;
                        /** @enum {string} */
                        status: "scheduled" | "live" | "final";
                        results: number;
                        warnings: string[];
                    };
                };
            };
            /** @description POST /operator/events Negative response */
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
    PostOperatorImports: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description POST /operator/imports Request body */
        requestBody?: {
            content: {
                "application/json": Record<string, never>;
            };
        };
        responses: {
            /** @description POST /operator/imports Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                    };
                };
            };
            /** @description POST /operator/imports Negative response */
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
    GetOperatorImportsId: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description GET /operator/imports/:id Parameter */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /operator/imports/:id Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        files: number;
                        read: number;
                        /** @description Events. */
                        stored: number;
                    };
                };
            };
            /** @description GET /operator/imports/:id Negative response */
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
    DeleteOperatorImportsId: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description DELETE /operator/imports/:id Parameter */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description DELETE /operator/imports/:id Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description DELETE /operator/imports/:id Negative response */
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
    PostOperatorImportsIdFiles: {
        parameters: {
            query: {
                file: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        /** @description POST /operator/imports/:id/files Request body */
        requestBody: {
            content: {
                "application/octet-stream": unknown;
            };
        };
        responses: {
            /** @description POST /operator/imports/:id/files Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @description In the import so far. */
                        files: number;
                    };
                };
            };
            /** @description POST /operator/imports/:id/files Negative response */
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
    PostOperatorImportsIdPlan: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description POST /operator/imports/:id/plan Parameter */
                id: string;
            };
            cookie?: never;
        };
        /** @description POST /operator/imports/:id/plan Request body */
        requestBody?: {
            content: {
                "application/json": {
                    name?: string;
                    date?: string & (unknown & unknown);
                    region?: string;
                    locationName?: string;
                    /** @enum {string} */
                    level?: "local" | "regional" | "prosolo" | "national-tour" | "national-championship";
                    rated?: boolean;
                    /** @enum {string} */
                    status?: "live" | "final";
                    /** @description By question ID. */
                    answers?: {
                        [key: string]: string;
                    };
                    /** @description Every file with a time is live, whatever it says. A final event stays final. */
                    underWay?: boolean;
                    /** @description What holds for one file only, by its path or its path's last parts. */
                    files?: {
                        [key: string]: {
                            name?: string;
                            date?: string & (unknown & unknown);
                            region?: string;
                            locationName?: string;
                            /** @enum {string} */
                            level?: "local" | "regional" | "prosolo" | "national-tour" | "national-championship";
                            rated?: boolean;
                            /** @enum {string} */
                            status?: "live" | "final";
                            /** @description By question ID. */
                            answers?: {
                                [key: string]: string;
                            };
                            /**
                             * @description It replaces its event's results even if they are newer, or it is left out.
                             * @enum {string}
                             */
                            use?: "anyway" | "never";
                        };
                    };
                    /** @description The event whose results are replaced, whatever their age. */
                    replace?: string;
                    /** @description The event that this is for. Newer results still stay. */
                    event?: string;
                };
            };
        };
        responses: {
            /** @description POST /operator/imports/:id/plan Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["FilePlan"][];
                    };
                };
            };
            /** @description POST /operator/imports/:id/plan Negative response */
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
    GetOperatorImportsIdResults: {
        parameters: {
            query: {
                /** @description The file's name or path. */
                file: string;
            };
            header?: never;
            path: {
                /** @description GET /operator/imports/:id/results Parameter */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /operator/imports/:id/results Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ResultLine"][];
                    };
                };
            };
            /** @description GET /operator/imports/:id/results Negative response */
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
    PostOperatorImportsIdPublish: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description POST /operator/imports/:id/publish Parameter */
                id: string;
            };
            cookie?: never;
        };
        /** @description POST /operator/imports/:id/publish Request body */
        requestBody?: {
            content: {
                "application/json": {
                    name?: string;
                    date?: string & (unknown & unknown);
                    region?: string;
                    locationName?: string;
                    /** @enum {string} */
                    level?: "local" | "regional" | "prosolo" | "national-tour" | "national-championship";
                    rated?: boolean;
                    /** @enum {string} */
                    status?: "live" | "final";
                    /** @description By question ID. */
                    answers?: {
                        [key: string]: string;
                    };
                    /** @description Every file with a time is live, whatever it says. A final event stays final. */
                    underWay?: boolean;
                    /** @description What holds for one file only, by its path or its path's last parts. */
                    files?: {
                        [key: string]: {
                            name?: string;
                            date?: string & (unknown & unknown);
                            region?: string;
                            locationName?: string;
                            /** @enum {string} */
                            level?: "local" | "regional" | "prosolo" | "national-tour" | "national-championship";
                            rated?: boolean;
                            /** @enum {string} */
                            status?: "live" | "final";
                            /** @description By question ID. */
                            answers?: {
                                [key: string]: string;
                            };
                            /**
                             * @description It replaces its event's results even if they are newer, or it is left out.
                             * @enum {string}
                             */
                            use?: "anyway" | "never";
                        };
                    };
                    /** @description The event whose results are replaced, whatever their age. */
                    replace?: string;
                    /** @description The event that this is for. Newer results still stay. */
                    event?: string;
                };
            };
        };
        responses: {
            /** @description POST /operator/imports/:id/publish Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["FilePlan"][];
                        newDrivers: number;
                    };
                };
            };
            /** @description POST /operator/imports/:id/publish Negative response */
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
    GetOperatorOriginals: {
        parameters: {
            query?: {
                /** @description GET /operator/originals Parameter */
                event?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /operator/originals Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Original"][];
                    };
                };
            };
            /** @description GET /operator/originals Negative response */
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
    GetOperatorOriginalsId: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description GET /operator/originals/:id Parameter */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /operator/originals/:id Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": unknown;
                };
            };
            /** @description GET /operator/originals/:id Negative response */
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
    PostOperatorEventsIdReread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description POST /operator/events/:id/reread Parameter */
                id: string;
            };
            cookie?: never;
        };
        /** @description POST /operator/events/:id/reread Request body */
        requestBody?: {
            content: {
                "application/json": {
                    /** @description By question ID. */
                    answers?: {
                        [key: string]: string;
                    };
                    /** @description Store what they give. */
                    apply?: boolean;
                    /** @description Leave rating to `POST /operator/publish`. */
                    defer?: boolean;
                };
            };
        };
        responses: {
            /** @description POST /operator/events/:id/reread Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        outcome: "replaced" | "unchanged" | "waiting" | "refused";
                        message: string | null;
                        name: string;
                        date: string;
                        changes: string[];
                        warnings: string[];
                        questions: components["schemas"]["Question"][];
                    };
                };
            };
            /** @description POST /operator/events/:id/reread Negative response */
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
    PostOperatorPublish: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description POST /operator/publish Request body */
        requestBody?: {
            content: {
                "application/json": Record<string, never>;
            };
        };
        responses: {
            /** @description POST /operator/publish Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        events: number;
                        drivers: number;
                    };
                };
            };
            /** @description POST /operator/publish Negative response */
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
    PostOperatorClassIndex: {
        parameters: {
            query?: {
                season?: number;
                replace?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description POST /operator/class-index Request body */
        requestBody: {
            content: {
                "application/octet-stream": unknown;
            };
        };
        responses: {
            /** @description POST /operator/class-index Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        seasons: number[];
                        classes: number;
                        eventsRescored: number;
                    };
                };
            };
            /** @description POST /operator/class-index Negative response */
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
    GetOperatorEventsDeleted: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /operator/events/deleted Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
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
                        }[];
                    };
                };
            };
            /** @description GET /operator/events/deleted Negative response */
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
    GetOperatorEventsId: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description GET /operator/events/:id Parameter */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /operator/events/:id Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            /** @description GET /operator/events/:id Negative response */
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
    DeleteOperatorEventsId: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description DELETE /operator/events/:id Parameter */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description DELETE /operator/events/:id Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        name: string;
                        date: string;
                    };
                };
            };
            /** @description DELETE /operator/events/:id Negative response */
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
    PatchOperatorEventsId: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description PATCH /operator/events/:id Parameter */
                id: string;
            };
            cookie?: never;
        };
        /** @description PATCH /operator/events/:id Request body */
        requestBody?: {
            content: {
                "application/json": {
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
            };
        };
        responses: {
            /** @description PATCH /operator/events/:id Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            /** @description PATCH /operator/events/:id Negative response */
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
    PostOperatorEventsIdRestore: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description POST /operator/events/:id/restore Parameter */
                id: string;
            };
            cookie?: never;
        };
        /** @description POST /operator/events/:id/restore Request body */
        requestBody?: {
            content: {
                "application/json": Record<string, never>;
            };
        };
        responses: {
            /** @description POST /operator/events/:id/restore Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            /** @description POST /operator/events/:id/restore Negative response */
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
    PostOperatorEventsIdResults: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description POST /operator/events/:id/results Parameter */
                id: string;
            };
            cookie?: never;
        };
        /** @description POST /operator/events/:id/results Request body */
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    classCode: string;
                    /** @description The car's own class, in an indexed group. */
                    carClass?: string;
                    car?: string;
                    number?: string;
                    /** @enum {string} */
                    status?: "finished" | "dnf" | "dns" | "dsq";
                    /** @description With cones, without the index. */
                    time?: number;
                    /** @description On the run that counts. */
                    cones?: number;
                    runs?: {
                        /** @description From 1. One past the last adds a run. */
                        run: number;
                        /** @description Without cones. */
                        raw?: number;
                        cones?: number;
                        /** @enum {string} */
                        status?: "timed" | "dnf" | "rerun" | "dns" | "dsq";
                        course?: number;
                    }[];
                };
            };
        };
        responses: {
            /** @description POST /operator/events/:id/results Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        edit: {
                            id: string;
                            eventId: string;
                            resultId: string;
                            /** @enum {string} */
                            kind: "change" | "add" | "remove";
                            /** @description The printed name and the class, when the edit was made. */
                            subject: string;
                            /** @description What the edit sets, like "run 2: 45.123, 1 cone". */
                            description: string;
                            createdAt: string;
                        };
                        /** @description The classes that the edit touched, as they now are. */
                        results: components["schemas"]["Result"][];
                        /** @description About those classes, such as one with no index. */
                        warnings: string[];
                    };
                };
            };
            /** @description POST /operator/events/:id/results Negative response */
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
    DeleteOperatorResultsId: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description DELETE /operator/results/:id Parameter */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description DELETE /operator/results/:id Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        edit: {
                            id: string;
                            eventId: string;
                            resultId: string;
                            /** @enum {string} */
                            kind: "change" | "add" | "remove";
                            /** @description The printed name and the class, when the edit was made. */
                            subject: string;
                            /** @description What the edit sets, like "run 2: 45.123, 1 cone". */
                            description: string;
                            createdAt: string;
                        };
                        /** @description The classes that the edit touched, as they now are. */
                        results: components["schemas"]["Result"][];
                        /** @description About those classes, such as one with no index. */
                        warnings: string[];
                    };
                };
            };
            /** @description DELETE /operator/results/:id Negative response */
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
    PatchOperatorResultsId: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description PATCH /operator/results/:id Parameter */
                id: string;
            };
            cookie?: never;
        };
        /** @description PATCH /operator/results/:id Request body */
        requestBody?: {
            content: {
                "application/json": {
                    name?: string;
                    classCode?: string;
                    /** @description The car's own class, in an indexed group. */
                    carClass?: string;
                    car?: string;
                    number?: string;
                    /** @enum {string} */
                    status?: "finished" | "dnf" | "dns" | "dsq";
                    /** @description With cones, without the index. */
                    time?: number;
                    /** @description On the run that counts. */
                    cones?: number;
                    runs?: {
                        /** @description From 1. One past the last adds a run. */
                        run: number;
                        /** @description Without cones. */
                        raw?: number;
                        cones?: number;
                        /** @enum {string} */
                        status?: "timed" | "dnf" | "rerun" | "dns" | "dsq";
                        course?: number;
                    }[];
                };
            };
        };
        responses: {
            /** @description PATCH /operator/results/:id Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        edit: {
                            id: string;
                            eventId: string;
                            resultId: string;
                            /** @enum {string} */
                            kind: "change" | "add" | "remove";
                            /** @description The printed name and the class, when the edit was made. */
                            subject: string;
                            /** @description What the edit sets, like "run 2: 45.123, 1 cone". */
                            description: string;
                            createdAt: string;
                        };
                        /** @description The classes that the edit touched, as they now are. */
                        results: components["schemas"]["Result"][];
                        /** @description About those classes, such as one with no index. */
                        warnings: string[];
                    };
                };
            };
            /** @description PATCH /operator/results/:id Negative response */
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
    GetOperatorEdits: {
        parameters: {
            query?: {
                /** @description GET /operator/edits Parameter */
                eventId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /operator/edits Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            id: string;
                            eventId: string;
                            resultId: string;
                            /** @enum {string} */
                            kind: "change" | "add" | "remove";
                            /** @description The printed name and the class, when the edit was made. */
                            subject: string;
                            /** @description What the edit sets, like "run 2: 45.123, 1 cone". */
                            description: string;
                            createdAt: string;
                        }[];
                    };
                };
            };
            /** @description GET /operator/edits Negative response */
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
    DeleteOperatorEditsId: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description DELETE /operator/edits/:id Parameter */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description DELETE /operator/edits/:id Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        edit: {
                            id: string;
                            eventId: string;
                            resultId: string;
                            /** @enum {string} */
                            kind: "change" | "add" | "remove";
                            /** @description The printed name and the class, when the edit was made. */
                            subject: string;
                            /** @description What the edit sets, like "run 2: 45.123, 1 cone". */
                            description: string;
                            createdAt: string;
                        };
                        /** @description The classes that the edit touched, as they now are. */
                        results: components["schemas"]["Result"][];
                        /** @description About those classes, such as one with no index. */
                        warnings: string[];
                    };
                };
            };
            /** @description DELETE /operator/edits/:id Negative response */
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
    GetOperatorDrivers: {
        parameters: {
            query: {
                /** @description GET /operator/drivers Parameter */
                q: string;
                /** @description GET /operator/drivers Parameter */
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /operator/drivers Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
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
                    };
                };
            };
            /** @description GET /operator/drivers Negative response */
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
    GetOperatorDriversDoubtful: {
        parameters: {
            query?: {
                /** @description Either driver ran one of this club's events. */
                club?: string;
                /** @description GET /operator/drivers/doubtful Parameter */
                season?: number;
                /** @description GET /operator/drivers/doubtful Parameter */
                offset?: number;
                /** @description GET /operator/drivers/doubtful Parameter */
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /operator/drivers/doubtful Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            drivers: {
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
                            resemblance: string;
                            shared: string[];
                            against: string | null;
                        }[];
                        total: number;
                    };
                };
            };
            /** @description GET /operator/drivers/doubtful Negative response */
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
    GetOperatorDriversId: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description GET /operator/drivers/:id Parameter */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /operator/drivers/:id Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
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
                        results: {
                            id: string;
                            date: string;
                            eventName: string;
                            classCode: string;
                            car: string;
                            name: string;
                            town: string;
                            region: string;
                            memberNumber: string;
                        }[];
                    };
                };
            };
            /** @description GET /operator/drivers/:id Negative response */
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
    GetOperatorRulings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /operator/rulings Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            id: string;
                            /** @enum {string} */
                            kind: "merge" | "keep-apart" | "split" | "rename" | "hide";
                            driverIds: string[];
                            names: string[];
                            createdAt: string;
                        }[];
                    };
                };
            };
            /** @description GET /operator/rulings Negative response */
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
    PostOperatorRulings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description POST /operator/rulings Request body */
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    kind: "merge" | "keep-apart";
                    driverId: string;
                    otherId: string;
                } | {
                    /** @constant */
                    kind: "split";
                    driverId: string;
                    resultIds: string[];
                } | {
                    /** @constant */
                    kind: "rename";
                    driverId: string;
                    name: string;
                } | {
                    /** @constant */
                    kind: "hide";
                    driverId: string;
                };
            };
        };
        responses: {
            /** @description POST /operator/rulings Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        ruling: {
                            id: string;
                            /** @enum {string} */
                            kind: "merge" | "keep-apart" | "split" | "rename" | "hide";
                            driverIds: string[];
                            names: string[];
                            createdAt: string;
                        };
                        drivers: {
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
                    };
                };
            };
            /** @description POST /operator/rulings Negative response */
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
    DeleteOperatorRulingsId: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description DELETE /operator/rulings/:id Parameter */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description DELETE /operator/rulings/:id Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        ruling: {
                            id: string;
                            /** @enum {string} */
                            kind: "merge" | "keep-apart" | "split" | "rename" | "hide";
                            driverIds: string[];
                            names: string[];
                            createdAt: string;
                        };
                        drivers: {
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
                    };
                };
            };
            /** @description DELETE /operator/rulings/:id Negative response */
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
    GetOperatorContests: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /operator/contests Positive response */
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
            /** @description GET /operator/contests Negative response */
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
    PostOperatorContests: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description POST /operator/contests Request body */
        requestBody: {
            content: {
                "application/json": {
                    eventId: string;
                    lockAt: string & (unknown & unknown);
                };
            };
        };
        responses: {
            /** @description POST /operator/contests Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ContestSummary"];
                };
            };
            /** @description POST /operator/contests Negative response */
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
    GetOperatorContestsDeleted: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /operator/contests/deleted Positive response */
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
            /** @description GET /operator/contests/deleted Negative response */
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
    DeleteOperatorContestsId: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description DELETE /operator/contests/:id Parameter */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description DELETE /operator/contests/:id Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description DELETE /operator/contests/:id Negative response */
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
    PatchOperatorContestsId: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description PATCH /operator/contests/:id Parameter */
                id: string;
            };
            cookie?: never;
        };
        /** @description PATCH /operator/contests/:id Request body */
        requestBody?: {
            content: {
                "application/json": {
                    lockAt?: string & (unknown & unknown);
                };
            };
        };
        responses: {
            /** @description PATCH /operator/contests/:id Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ContestSummary"];
                };
            };
            /** @description PATCH /operator/contests/:id Negative response */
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
    PostOperatorContestsIdRestore: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description POST /operator/contests/:id/restore Parameter */
                id: string;
            };
            cookie?: never;
        };
        /** @description POST /operator/contests/:id/restore Request body */
        requestBody?: {
            content: {
                "application/json": Record<string, never>;
            };
        };
        responses: {
            /** @description POST /operator/contests/:id/restore Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ContestSummary"];
                };
            };
            /** @description POST /operator/contests/:id/restore Negative response */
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
    GetOperatorMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /operator/me Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Operator"];
                };
            };
            /** @description GET /operator/me Negative response */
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
    PostOperatorMeInvitations: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description POST /operator/me/invitations Request body */
        requestBody?: {
            content: {
                "application/json": Record<string, never>;
            };
        };
        responses: {
            /** @description POST /operator/me/invitations Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invitation"];
                };
            };
            /** @description POST /operator/me/invitations Negative response */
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
    DeleteOperatorMeToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description DELETE /operator/me/token Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description DELETE /operator/me/token Negative response */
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
    GetOperatorOperators: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /operator/operators Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            id: string;
                            name: string;
                            club: string | null;
                            /** @enum {string} */
                            status: "invited" | "expired" | "active" | "withdrawn";
                            /** Format: date-time */
                            invitedAt: string;
                            /** @description Browsers and laptops that hold a token. */
                            devices: number;
                        }[];
                    };
                };
            };
            /** @description GET /operator/operators Negative response */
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
    PostOperatorOperators: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description POST /operator/operators Request body */
        requestBody?: {
            content: {
                "application/json": {
                    name?: string;
                    /** @description As its events' region. Without it, they may do everything. */
                    club?: string | null;
                };
            };
        };
        responses: {
            /** @description POST /operator/operators Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invitation"];
                };
            };
            /** @description POST /operator/operators Negative response */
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
    PostOperatorOperatorsIdInvitations: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description POST /operator/operators/:id/invitations Parameter */
                id: string;
            };
            cookie?: never;
        };
        /** @description POST /operator/operators/:id/invitations Request body */
        requestBody?: {
            content: {
                "application/json": Record<string, never>;
            };
        };
        responses: {
            /** @description POST /operator/operators/:id/invitations Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invitation"];
                };
            };
            /** @description POST /operator/operators/:id/invitations Negative response */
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
    DeleteOperatorOperatorsId: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description DELETE /operator/operators/:id Parameter */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description DELETE /operator/operators/:id Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Operator"];
                };
            };
            /** @description DELETE /operator/operators/:id Negative response */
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
    GetOperatorChanges: {
        parameters: {
            query?: {
                /** @description GET /operator/changes Parameter */
                eventId?: string;
                /** @description GET /operator/changes Parameter */
                operatorId?: string;
                /** @description The last change's ID, for the next page. */
                before?: string;
                /** @description GET /operator/changes Parameter */
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /operator/changes Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["OperatorChange"][];
                    };
                };
            };
            /** @description GET /operator/changes Negative response */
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
    PostOperatorSignInLinks: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description POST /operator/sign-in-links Request body */
        requestBody: {
            content: {
                "application/json": {
                    /** @example driver@example.org */
                    email: string;
                };
            };
        };
        responses: {
            /** @description POST /operator/sign-in-links Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        link: string;
                    };
                };
            };
            /** @description POST /operator/sign-in-links Negative response */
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
    GetOperatorBackup: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description GET /operator/backup Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": unknown;
                };
            };
            /** @description GET /operator/backup Negative response */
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
    PostOperatorRestore: {
        parameters: {
            query?: {
                replace?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description POST /operator/restore Request body */
        requestBody: {
            content: {
                "application/octet-stream": unknown;
            };
        };
        responses: {
            /** @description POST /operator/restore Positive response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        rows: number;
                    };
                };
            };
            /** @description POST /operator/restore Negative response */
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
