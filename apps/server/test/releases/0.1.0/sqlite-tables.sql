CREATE TABLE "kysely_migration" ("name" varchar(255) not null primary key, "timestamp" varchar(255) not null);
insert into "kysely_migration" ("name","timestamp") values
('0001-first-tables','2026-06-03T11:00:00.000Z');
CREATE TABLE "kysely_migration_lock" ("id" varchar(255) not null primary key, "is_locked" integer default 0 not null);
insert into "kysely_migration_lock" ("id","is_locked") values
('migration_lock',0);
CREATE TABLE companies (
      key integer primary key autoincrement, id text not null unique, settings text not null, "createdAt" bigint not null, "deletedAt" bigint
    );
CREATE TABLE members (
      key integer primary key autoincrement, id text not null unique, "companyKey" bigint not null references companies (key), role text not null, name text not null, email text not null unique,
      "passwordHash" text not null, theme text not null, alerts text not null, "createdAt" bigint not null,
      unique ("companyKey", key)
    );
CREATE TABLE employees (
      key integer primary key autoincrement, id text not null unique, "companyKey" bigint not null references companies (key), name text not null, "sortName" text not null, phone text not null,
      code text not null, "codeKey" text not null, active smallint not null, paired smallint not null,
      "createdAt" bigint not null,
      unique ("companyKey", key), unique ("companyKey", "codeKey")
    );
CREATE INDEX "employeesByName" on employees ("companyKey", "sortName", key);
CREATE TABLE tokens (
      hash text not null primary key, "companyKey" bigint not null references companies (key), purpose text not null,
      "memberKey" bigint, "employeeKey" bigint, "expiresAt" bigint, "pushToken" text,
      foreign key ("companyKey", "memberKey") references "members" ("companyKey", key) on delete cascade,
      foreign key ("companyKey", "employeeKey") references "employees" ("companyKey", key) on delete cascade
    ) without rowid;
CREATE INDEX "tokensByMember" on tokens ("companyKey", "memberKey");
CREATE INDEX "tokensByEmployee" on tokens ("companyKey", "employeeKey");
CREATE TABLE attempts (hash text not null primary key, count integer not null, "resetsAt" bigint not null) without rowid;
CREATE TABLE "workDays" (
      key integer primary key autoincrement, id text not null unique, "companyKey" bigint not null references companies (key), "employeeKey" bigint not null, date text not null, "timeZone" text not null,
      latest smallint not null, "firstStartAt" bigint not null, record text not null,
      minutes integer, "activeMinutes" integer, "visitsUntil" bigint,
      "createdAt" bigint not null, "changedAt" bigint not null,
      unique ("companyKey", key), foreign key ("companyKey", "employeeKey") references "employees" ("companyKey", key)
    );
CREATE INDEX "workDaysByEmployee" on "workDays" ("companyKey", "employeeKey", "firstStartAt");
CREATE INDEX "workDayTotals" on "workDays" (
      "companyKey", "employeeKey", date, minutes, "activeMinutes", "firstStartAt", "createdAt", "changedAt"
    );
CREATE INDEX "workDaysByDate" on "workDays" ("companyKey", date);
CREATE UNIQUE INDEX "latestWorkDays" on "workDays" ("employeeKey", "companyKey") where latest = 1;
CREATE TABLE "dayProgress" (
      "workDayKey" integer primary key, "companyKey" bigint not null,
      "pingCount" integer not null, "lastPingAt" bigint, "distanceM" bigint not null,
      "cappedM" bigint not null, "cappedAt" bigint, "seenAt" bigint,
      lat double precision, lng double precision, "speedMps" double precision, "movedAt" bigint,
      "batteryPct" smallint, mocked smallint not null, "updatedAt" bigint not null, checkpoint text,
      foreign key ("companyKey", "workDayKey") references "workDays" ("companyKey", key) on delete cascade
    );
CREATE TABLE pings (
      "workDayKey" bigint not null, t bigint not null, "companyKey" bigint not null,
      lat integer not null, lng integer not null, accuracy integer, speed integer, mocked smallint not null,
      "delayMs" bigint, "dayDistanceM" bigint,
      primary key ("workDayKey", t), foreign key ("companyKey", "workDayKey") references "workDays" ("companyKey", key) on delete cascade
    ) without rowid;
CREATE TABLE corrections (
      key integer primary key autoincrement, id text not null unique, "companyKey" bigint not null references companies (key), "workDayKey" bigint not null, "authorKey" bigint,
      "originalStartAt" bigint not null, "originalEndAt" bigint, "startAt" bigint, "endAt" bigint,
      reason text not null, "createdAt" bigint not null,
      foreign key ("companyKey", "workDayKey") references "workDays" ("companyKey", key), foreign key ("companyKey", "authorKey") references "members" ("companyKey", key)
    );
CREATE INDEX "correctionsByDay" on corrections ("companyKey", "workDayKey");
CREATE TABLE customers (
      key integer primary key autoincrement, id text not null unique, "companyKey" bigint not null references companies (key), name text not null, "sortName" text not null, "searchText" text not null,
      phone text, address text, lat double precision, lng double precision, "placeId" text,
      tag text not null, "assigneeKey" bigint, "followUpDate" text, "lastVisitAt" bigint,
      unique ("companyKey", key), foreign key ("companyKey", "assigneeKey") references "employees" ("companyKey", key)
    );
CREATE INDEX "customersByName" on customers ("companyKey", "sortName", key, tag, "assigneeKey", "searchText");
CREATE INDEX "customersByAssignee" on customers ("companyKey", "assigneeKey", "sortName", key);
CREATE INDEX "customersByFollowUp" on customers ("companyKey", "followUpDate") where "followUpDate" is not null;
CREATE TABLE visits (
      key integer primary key autoincrement, id text not null unique, "companyKey" bigint not null references companies (key), "customerKey" bigint, "employeeKey" bigint not null, "workDayKey" bigint not null,
      date text not null, "arriveAt" bigint not null, "reportedLeaveAt" bigint, "leaveAt" bigint,
      "pinLat" double precision, "pinLng" double precision,
      "visitRadiusM" integer not null, "minVisitMinutes" integer not null,
      "minDistanceM" integer, "minutesInRadius" integer, verdict text not null,
      unique ("companyKey", key), foreign key ("companyKey", "customerKey") references "customers" ("companyKey", key),
      foreign key ("companyKey", "employeeKey") references "employees" ("companyKey", key), foreign key ("companyKey", "workDayKey") references "workDays" ("companyKey", key)
    );
CREATE INDEX "visitsByTime" on visits ("companyKey", "arriveAt", key);
CREATE INDEX "visitsByCustomer" on visits ("companyKey", "customerKey", "arriveAt");
CREATE INDEX "visitsByEmployee" on visits ("companyKey", "employeeKey", "arriveAt");
CREATE INDEX "visitsByDay" on visits ("companyKey", "workDayKey");
CREATE INDEX "ongoingVisits" on visits ("arriveAt") where "leaveAt" is null;
CREATE TABLE notes (
      key integer primary key autoincrement, id text not null unique, "companyKey" bigint not null references companies (key), "customerKey" bigint not null, "employeeKey" bigint not null, "visitKey" bigint,
      text text not null, "flaggedAt" bigint, status text not null, reply text, "repliedByKey" bigint,
      "reviewedAt" bigint, "createdAt" bigint not null,
      foreign key ("companyKey", "customerKey") references "customers" ("companyKey", key) on delete cascade, foreign key ("companyKey", "employeeKey") references "employees" ("companyKey", key),
      foreign key ("companyKey", "visitKey") references "visits" ("companyKey", key), foreign key ("companyKey", "repliedByKey") references "members" ("companyKey", key)
    );
CREATE INDEX "notesInOrder" on notes ("companyKey", key, status, "repliedByKey");
CREATE INDEX "notesByCustomer" on notes ("companyKey", "customerKey");
CREATE INDEX "notesByEmployee" on notes ("companyKey", "employeeKey");
CREATE INDEX "notesByVisit" on notes ("companyKey", "visitKey");
CREATE INDEX "flaggedNotes" on notes ("companyKey", status, key) where "flaggedAt" is not null;
CREATE TABLE imports (
      "companyKey" bigint not null references companies (key), kind text not null, "importId" text not null, result text not null, "createdAt" bigint not null,
      primary key ("companyKey", kind, "importId")
    );
CREATE TABLE alerts (
      "companyKey" bigint not null references companies (key), "memberKey" bigint not null, subject text not null, "collectionId" text, "createdAt" bigint not null,
      primary key ("companyKey", "memberKey", subject), foreign key ("companyKey", "memberKey") references "members" ("companyKey", key) on delete cascade
    ) without rowid;
