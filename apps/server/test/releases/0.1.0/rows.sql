insert into "companies" ("key","id","settings","createdAt","deletedAt") values
(1,'7a629732-475f-4365-a961-af332914fb52','{"name":"Café d’Or","timeZone":"Europe/London","workingDays":[1,2,3,4,5],"dayStart":"08:30","dayEnd":"18:00","holidays":["2026-12-25"],"graceMinutes":30,"offlineMinutes":15,"visitRadiusM":150,"minVisitMinutes":3}',1780484400000,null);
insert into "members" ("key","id","companyKey","role","name","email","passwordHash","theme","alerts","createdAt") values
(1,'f539f9a8-2f1c-4d12-a79c-9d32161f6fe0',1,'owner','Owner','a0b342a5-8de6-431a-87b8-fac60f3ed979@example.com','$argon2id$v=19$m=19456,t=2,p=1$p1g/ZLkS3aFk6BJ/wRlLTw$5Gqc8aIBPPRd9qCh5xMQJN5c5/D8pRvvJhmZref9gos','system','{"offline":true,"notStarted":true,"followUpsDue":true,"flaggedNotes":true,"quietStart":"00:00","quietEnd":"00:00"}',1780484400000),
(2,'283f1e2e-90c8-4b17-8479-e5ff74d53587',1,'manager','Manager','832061ec-9e81-4692-be4b-8f5e2d86d898@example.com','$argon2id$v=19$m=19456,t=2,p=1$hH4YZFOEHPSRWegtCctiJQ$nNKzN66HDgS5zN9fNFaveo5H/Te6g2p7LyABD/cIugE','dark','{"offline":true,"notStarted":true,"followUpsDue":true,"flaggedNotes":true,"quietStart":"22:00","quietEnd":"06:00"}',1780484400000);
insert into "employees" ("key","id","companyKey","name","sortName","phone","code","codeKey","active","paired","createdAt") values
(1,'043238c2-62c5-4166-bc6a-d974b6c71d2d',1,'Zoë O''Neil 🚗','zoe o''neil 🚗','+442079460001','E1','e1',1,1,1780484400000),
(2,'d2ce0f36-e920-44bf-b6ae-745c73a86aaa',1,'Employee 2','employee 2','+442079460002','E2','e2',1,1,1780484400000),
(3,'3208f07c-83a0-4e47-8e34-86d6fabc0bc3',1,'Employee 3','employee 3','+442079460003','E3','e3',0,0,1780484400000),
(4,'765b141e-331e-4400-a488-403a5d840e63',1,'Employee 4','employee 4','+442079460004','E4','e4',1,1,1780484400000),
(5,'ef003f7f-b2a0-4f6f-aeb2-b4748dec6d4f',1,'Employee 5','employee 5','+442079460005','E5','e5',1,1,1780484400000);
insert into "tokens" ("hash","companyKey","purpose","memberKey","employeeKey","expiresAt","pushToken") values
('4Vns0f8X_2DdjZ5AjROUm6RrAtOC6Uc3RTUxn-FAW-4',1,'session',2,null,1783076400000,'local'),
('B_fUp9hyq7hZXtfV__Swsx5vyO2i4HUyEDouqWtzy60',1,'reset',1,null,1780570800000,null),
('FJAeaCMWRH_omd5etXhLQqvLLPtW1S8wUGwV_evYJa0',1,'session',1,null,1783076400000,null),
('Gn_ojMz4w7lywH7tJ2QdlvhBDBjDPTD9ZOeNRn2aEfQ',1,'device',null,5,null,null),
('di_58zyiA_Ne2kkrM-JavENwVMuBXGYv6f5hWrsOAJQ',1,'invite',1,null,1781089200000,null),
('ha6N-TN_AJV05GN0nk2Fdi6_MP_KECbyUBONBi-y5Sw',1,'device',null,4,null,null),
('jQgXJjMhvQrhFtBwsszyGmxNAx8xsDgQhph5y0od99E',1,'device',null,2,null,null),
('k20oWnL45-PQE8_XmyoZGlhDmTiR9RQdwydyuqwenJs',1,'pairing',null,1,1780570800000,null),
('ndH-smAAd7qz4RWB8M3y0MO-Pm8PONT4dhuI2-JGxLw',1,'device',null,1,null,null);
insert into "attempts" ("hash","count","resetsAt") values
('-kE_VF8lfPB59ihYNpTIjKRA90fbCUvO_6g00wSxd4k',0,1780485300000),
('KWWkJ2k2JNDIdGE6R3BYfPRYunv0vyqmAL17xmxdP0I',2,1780488000000),
('Wru1DInFuP4rEyQA4SKDUgJnVZwozXvJgLpaDBjsdts',0,1780485300000),
('dmlSHYM0PHeuEAOtCX0KXIu1seiT4iYzwi3RKmjCKPM',1,1780488000000);
insert into "workDays" ("key","id","companyKey","employeeKey","date","timeZone","latest","firstStartAt","record","minutes","activeMinutes","visitsUntil","createdAt","changedAt") values
(1,'043238c2-62c5-4166-bc6a-d974b6c71d2d_2026-06-01',1,1,'2026-06-01','Europe/London',0,1780304400000,'{"stretches":[{"from":1780304400000,"to":1780315200000},{"from":1780318800000,"to":1780319340000}],"lateAfter":1780300800000,"notEndedAfter":1780340400000,"correctedStart":1780302600000,"correctedEnd":{"at":1780333200000,"through":1780318800000},"nextStartAt":1780483500000}',510,450,1780318920000,1780484400000,1780484400000),
(2,'3208f07c-83a0-4e47-8e34-86d6fabc0bc3_2026-06-01',1,3,'2026-06-01','Europe/London',1,1780304400000,'{"stretches":[{"from":1780304400000,"to":1780305300000}],"lateAfter":1780300800000,"notEndedAfter":1780340400000}',15,15,null,1780484400000,1780484400000),
(3,'d2ce0f36-e920-44bf-b6ae-745c73a86aaa_2026-06-02',1,2,'2026-06-02','Europe/London',0,1780390800000,'{"stretches":[{"from":1780390800000,"to":null}],"lateAfter":1780387200000,"notEndedAfter":1780426800000,"cutShortAt":1780477200000}',null,null,null,1780484400000,1780484400000),
(4,'d2ce0f36-e920-44bf-b6ae-745c73a86aaa_2026-06-03',1,2,'2026-06-03','Europe/London',1,1780477200000,'{"stretches":[{"from":1780477200000,"to":null}],"lateAfter":1780473600000,"notEndedAfter":1780513200000}',null,null,null,1780484400000,1780484400000),
(5,'043238c2-62c5-4166-bc6a-d974b6c71d2d_2026-06-03',1,1,'2026-06-03','Europe/London',1,1780483500000,'{"stretches":[{"from":1780483500000,"to":null}],"lateAfter":1780473600000,"notEndedAfter":1780513200000}',null,null,null,1780484400000,1780484400000),
(6,'765b141e-331e-4400-a488-403a5d840e63_2026-06-03',1,4,'2026-06-03','Europe/London',1,1780483500000,'{"stretches":[{"from":1780483500000,"to":null}],"lateAfter":1780473600000,"notEndedAfter":1780513200000}',null,null,null,1780484400000,1780484400000),
(7,'ef003f7f-b2a0-4f6f-aeb2-b4748dec6d4f_2026-06-03',1,5,'2026-06-03','Europe/London',1,1780483500000,'{"stretches":[{"from":1780483500000,"to":null}],"lateAfter":1780473600000,"notEndedAfter":1780513200000}',null,null,null,1780484400000,1780484400000);
insert into "dayProgress" ("workDayKey","companyKey","pingCount","lastPingAt","distanceM","cappedM","cappedAt","seenAt","lat","lng","speedMps","movedAt","batteryPct","mocked","updatedAt","checkpoint") values
(1,1,25,1780319340000,4204,4204,1780319340000,1780319340000,10.0188857,20,0,1780319160000,80,1,1780484400000,null),
(2,1,16,1780305300000,2104,2104,1780305300000,1780305300000,10.0189577,20,0,null,80,0,1780484400000,null),
(3,1,16,1780391700000,2104,2104,1780391700000,1780391700000,10.0189577,20,0,null,80,0,1780484400000,'{"runFrom":1780390800000,"earlierM":0,"fold":{"filter":{"last":{"t":1780391700000,"lat":10.0189577,"lng":20,"accuracyM":10,"speedMps":0},"pace":0,"held":[]},"track":{"tip":{"lat":10.0189177,"lng":20,"m":2103.552263783699},"here":{"lat":10.0189177,"lng":20,"from":1780391220000,"to":1780391700000,"count":9,"entry":{"lat":10.0161878,"lng":20,"m":1800.0012335368838}},"left":null},"trail":[[60000,-720,0],[120000,0,0],[180000,-720,0],[240000,0,0],[300000,-720,0]]}}'),
(4,1,16,1780478100000,2104,2104,1780478100000,1780478100000,10.0189577,20,0,null,80,0,1780484400000,'{"runFrom":1780477200000,"earlierM":0,"fold":{"filter":{"last":{"t":1780478100000,"lat":10.0189577,"lng":20,"accuracyM":10,"speedMps":0},"pace":0,"held":[]},"track":{"tip":{"lat":10.0189177,"lng":20,"m":2103.552263783699},"here":{"lat":10.0189177,"lng":20,"from":1780477620000,"to":1780478100000,"count":9,"entry":{"lat":10.0161878,"lng":20,"m":1800.0012335368838}},"left":null},"trail":[[60000,-720,0],[120000,0,0],[180000,-720,0],[240000,0,0],[300000,-720,0]]}}'),
(5,1,9,1780483950000,2100,2100,1780483950000,1780483950000,10.0188857,20,0,1780483860000,80,0,1780484400000,'{"runFrom":1780483500000,"earlierM":0,"fold":{"filter":{"last":{"t":1780483920000,"lat":10.0188857,"lng":20,"accuracyM":10,"speedMps":5},"pace":5,"held":[{"t":1780483950000,"lat":10.0188857,"lng":20.0821875,"accuracyM":10,"speedMps":0}]},"track":{"tip":{"lat":10.0188857,"lng":20,"m":2099.994026131168},"here":{"lat":10.0188857,"lng":20,"from":1780483920000,"to":1780483920000,"count":1,"entry":{"lat":10.0161878,"lng":20,"m":1800.0012335368838}},"left":null},"trail":[[60000,-26979,0]]}}'),
(6,1,1,1780484100000,0,0,1780484100000,1780484100000,10,20,0,null,null,0,1780484400000,'{"runFrom":1780483500000,"earlierM":0,"fold":{"filter":{"last":{"t":1780484100000,"lat":10,"lng":20,"accuracyM":10,"speedMps":0},"pace":0,"held":[],"opening":{"t":1780484100000,"lat":10,"lng":20,"count":1}},"track":{"tip":{"lat":10,"lng":20,"m":0},"here":{"lat":10,"lng":20,"from":1780484100000,"to":1780484100000,"count":1,"entry":null},"left":null},"trail":[]}}'),
(7,1,9,1780483980000,96,96,1780483980000,1780483980000,10.0197851,20,2,1780483920000,null,0,1780484400000,'{"runFrom":1780483500000,"earlierM":0,"fold":{"filter":{"last":{"t":1780483980000,"lat":10.0197851,"lng":20,"accuracyM":10,"speedMps":2},"pace":2,"held":[]},"track":{"tip":{"lat":10.0197851,"lng":20,"m":96.00569966491976},"here":{"lat":10.0197851,"lng":20,"from":1780483980000,"to":1780483980000,"count":1,"entry":{"lat":10.0189217,"lng":20,"m":0}},"left":{"lat":10.0189217,"lng":20,"from":1780483500000,"to":1780483920000,"count":8,"entry":null,"surely":true}},"trail":[[60000,-8274,0],[120000,-8994,0]]}}');
insert into "pings" ("workDayKey","t","companyKey","lat","lng","accuracy","speed","mocked","delayMs","dayDistanceM") values
(1,1780304400000,1,100000000,200000000,100,500,0,null,null),
(1,1780304460000,1,100026980,200000000,100,500,0,null,null),
(1,1780304520000,1,100053959,200000000,100,500,0,null,null),
(1,1780304580000,1,100080939,200000000,100,500,0,null,null),
(1,1780304640000,1,100107919,200000000,100,500,0,null,null),
(1,1780304700000,1,100134898,200000000,100,500,0,null,null),
(1,1780304760000,1,100161878,200000000,100,500,0,null,null),
(1,1780304820000,1,100188857,200000000,100,500,0,null,null),
(1,1780304880000,1,100188857,200000000,100,0,0,null,null),
(1,1780304940000,1,100189577,200000000,100,0,0,null,null),
(1,1780305000000,1,100188857,200000000,100,0,0,null,null),
(1,1780305060000,1,100189577,200000000,100,0,0,null,null),
(1,1780305120000,1,100188857,200000000,100,0,0,null,null),
(1,1780305180000,1,100189577,200000000,100,0,0,null,null),
(1,1780305240000,1,100188857,200000000,100,0,0,null,null),
(1,1780305300000,1,100189577,200000000,100,0,0,179100000,2104),
(1,1780318800000,1,100000000,200000000,100,500,0,null,null),
(1,1780318860000,1,100026980,200000000,100,500,0,null,null),
(1,1780318920000,1,100053959,200000000,100,500,0,null,null),
(1,1780318980000,1,100080939,200000000,100,500,0,null,null),
(1,1780319040000,1,100107919,200000000,100,500,0,null,null),
(1,1780319100000,1,100134898,200000000,100,500,0,null,null),
(1,1780319160000,1,100161878,200000000,100,500,0,null,null),
(1,1780319220000,1,100188857,200000000,100,500,0,null,null),
(1,1780319340000,1,100188857,200000000,null,0,1,165060000,4204),
(2,1780304400000,1,100000000,200000000,100,500,0,null,null),
(2,1780304460000,1,100026980,200000000,100,500,0,null,null),
(2,1780304520000,1,100053959,200000000,100,500,0,null,null),
(2,1780304580000,1,100080939,200000000,100,500,0,null,null),
(2,1780304640000,1,100107919,200000000,100,500,0,null,null),
(2,1780304700000,1,100134898,200000000,100,500,0,null,null),
(2,1780304760000,1,100161878,200000000,100,500,0,null,null),
(2,1780304820000,1,100188857,200000000,100,500,0,null,null),
(2,1780304880000,1,100188857,200000000,100,0,0,null,null),
(2,1780304940000,1,100189577,200000000,100,0,0,null,null),
(2,1780305000000,1,100188857,200000000,100,0,0,null,null),
(2,1780305060000,1,100189577,200000000,100,0,0,null,null),
(2,1780305120000,1,100188857,200000000,100,0,0,null,null),
(2,1780305180000,1,100189577,200000000,100,0,0,null,null),
(2,1780305240000,1,100188857,200000000,100,0,0,null,null),
(2,1780305300000,1,100189577,200000000,100,0,0,179100000,2104),
(3,1780390800000,1,100000000,200000000,100,500,0,null,null),
(3,1780390860000,1,100026980,200000000,100,500,0,null,null),
(3,1780390920000,1,100053959,200000000,100,500,0,null,null),
(3,1780390980000,1,100080939,200000000,100,500,0,null,null),
(3,1780391040000,1,100107919,200000000,100,500,0,null,null),
(3,1780391100000,1,100134898,200000000,100,500,0,null,null),
(3,1780391160000,1,100161878,200000000,100,500,0,null,null),
(3,1780391220000,1,100188857,200000000,100,500,0,null,null),
(3,1780391280000,1,100188857,200000000,100,0,0,null,null),
(3,1780391340000,1,100189577,200000000,100,0,0,null,null),
(3,1780391400000,1,100188857,200000000,100,0,0,null,null),
(3,1780391460000,1,100189577,200000000,100,0,0,null,null),
(3,1780391520000,1,100188857,200000000,100,0,0,null,null),
(3,1780391580000,1,100189577,200000000,100,0,0,null,null),
(3,1780391640000,1,100188857,200000000,100,0,0,null,null),
(3,1780391700000,1,100189577,200000000,100,0,0,92700000,2104),
(4,1780477200000,1,100000000,200000000,100,500,0,null,null),
(4,1780477260000,1,100026980,200000000,100,500,0,null,null),
(4,1780477320000,1,100053959,200000000,100,500,0,null,null),
(4,1780477380000,1,100080939,200000000,100,500,0,null,null),
(4,1780477440000,1,100107919,200000000,100,500,0,null,null),
(4,1780477500000,1,100134898,200000000,100,500,0,null,null),
(4,1780477560000,1,100161878,200000000,100,500,0,null,null),
(4,1780477620000,1,100188857,200000000,100,500,0,null,null),
(4,1780477680000,1,100188857,200000000,100,0,0,null,null),
(4,1780477740000,1,100189577,200000000,100,0,0,null,null),
(4,1780477800000,1,100188857,200000000,100,0,0,null,null),
(4,1780477860000,1,100189577,200000000,100,0,0,null,null),
(4,1780477920000,1,100188857,200000000,100,0,0,null,null),
(4,1780477980000,1,100189577,200000000,100,0,0,null,null),
(4,1780478040000,1,100188857,200000000,100,0,0,null,null),
(4,1780478100000,1,100189577,200000000,100,0,0,6300000,2104),
(5,1780483500000,1,100000000,200000000,100,500,0,null,null),
(5,1780483560000,1,100026980,200000000,100,500,0,null,null),
(5,1780483620000,1,100053959,200000000,100,500,0,null,null),
(5,1780483680000,1,100080939,200000000,100,500,0,null,null),
(5,1780483740000,1,100107919,200000000,100,500,0,null,null),
(5,1780483800000,1,100134898,200000000,100,500,0,null,null),
(5,1780483860000,1,100161878,200000000,100,500,0,null,null),
(5,1780483920000,1,100188857,200000000,100,500,0,null,null),
(5,1780483950000,1,100188857,200821875,100,0,0,450000,2100),
(6,1780484100000,1,100000000,200000000,100,0,0,300000,0),
(7,1780483500000,1,100188857,200000000,100,0,0,null,null),
(7,1780483560000,1,100189577,200000000,100,0,0,null,null),
(7,1780483620000,1,100188857,200000000,100,0,0,null,null),
(7,1780483680000,1,100189577,200000000,100,0,0,null,null),
(7,1780483740000,1,100188857,200000000,100,0,0,null,null),
(7,1780483800000,1,100189577,200000000,100,0,0,null,null),
(7,1780483860000,1,100188857,200000000,100,0,0,null,null),
(7,1780483920000,1,100189577,200000000,100,0,0,null,null),
(7,1780483980000,1,100197851,200000000,100,200,0,420000,96);
insert into "corrections" ("key","id","companyKey","workDayKey","authorKey","originalStartAt","originalEndAt","startAt","endAt","reason","createdAt") values
(1,'a7e631db-c6bf-4581-b1f4-61180f3c7738',1,1,2,1780304400000,1780319340000,1780302600000,1780333200000,'Flat battery',1780484400000);
insert into "customers" ("key","id","companyKey","name","sortName","searchText","phone","address","lat","lng","placeId","tag","assigneeKey","followUpDate","lastVisitAt") values
(1,'9c044144-71a4-4798-9e34-4150b1d358ee',1,'Shop','shop','shop 1 high st; leeds
+441134960000','+441134960000','1 High St; Leeds',10.018885741265345,20,'p1','lead',1,'2026-06-01',1780477680000),
(3,'6fc46eb1-bb69-408b-baff-e4c6d31a25cb',1,'Kiosk','kiosk','kiosk
',null,null,null,null,null,'active',null,null,null),
(4,'94f0fbea-956e-42d2-b1f1-213ea2ef956d',1,'Kiosk','kiosk','kiosk
',null,null,null,null,null,'lost',null,null,null);
insert into "visits" ("key","id","companyKey","customerKey","employeeKey","workDayKey","date","arriveAt","reportedLeaveAt","leaveAt","pinLat","pinLng","visitRadiusM","minVisitMinutes","minDistanceM","minutesInRadius","verdict") values
(1,'2c904a1f-e9a5-4b57-934c-15fedbe3c994',1,1,1,1,'2026-06-01',1780304880000,1780305300000,1780305300000,10.018885741265345,20,150,3,0,null,'verified'),
(2,'294c979c-4e89-47be-b887-916c9bf8eee3',1,null,1,1,'2026-06-01',1780318860000,1780318920000,1780318920000,null,null,150,3,null,null,'location_unknown'),
(3,'1fab7351-385c-4011-ab78-38d45219a69b',1,1,2,4,'2026-06-03',1780477680000,null,null,10.018885741265345,20,150,3,0,null,'ongoing');
insert into "notes" ("key","id","companyKey","customerKey","employeeKey","visitKey","text","flaggedAt","status","reply","repliedByKey","reviewedAt","createdAt") values
(1,'bf0a1aad-967e-4e1a-8332-c781e77ed313',1,1,1,1,'Wants
a "discount"',1780484400000,'reviewed','Agreed',2,1780484400000,1780484400000),
(2,'b8c3b435-8cce-4be0-a1f6-e805f0863476',1,1,1,1,'Wants
a "discount"',1780484400000,'open',null,null,null,1780484400000);
insert into "imports" ("companyKey","kind","importId","result","createdAt") values
(1,'customers','first','{"valid":2,"invalid":1,"imported":2,"skipped":[{"row":4,"reason":"Name is missing."}],"warnings":[{"row":3,"reason":"Duplicate: the same name and phone as row 2."}],"columns":["name","tag"],"mapping":{"name":"name","phone":null,"address":null,"tag":"tag","assignee_code":null,"follow_up":null,"lat":null,"lng":null},"unmapped":[],"preview":[{"name":"Kiosk","phone":null,"address":null,"tag":"active","assignee_code":null,"follow_up":null,"lat":null,"lng":null},{"name":"Kiosk","phone":null,"address":null,"tag":"lost","assignee_code":null,"follow_up":null,"lat":null,"lng":null}]}',1780484400000);
insert into "alerts" ("companyKey","memberKey","subject","createdAt") values
(1,2,'follow_up:2026-06-03',1780484400000),
(1,2,'note:b8c3b435-8cce-4be0-a1f6-e805f0863476',1780484400000),
(1,2,'offline:d2ce0f36-e920-44bf-b6ae-745c73a86aaa:2026-06-03',1780484400000);
