-- The planner estimates a search by matching it against this many samples. With the default of 100,
-- one chance match makes a rare word look common, and the query skips the trigram index.
ALTER TABLE "documents" ALTER COLUMN "search_text" SET STATISTICS 1000;
