-- Every published state updates a counter. Counters need not survive a crash,
-- and an unlogged table saves one disk flush per request.
ALTER TABLE rate_limits SET UNLOGGED;
