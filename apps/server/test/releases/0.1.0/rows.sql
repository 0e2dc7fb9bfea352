insert into "companies" ("key","id","settings","createdAt","deletedAt") values
(1,'4e189ef5-c30a-4953-9d73-59eccb04e6ee','{"name":"Café d’Or","timeZone":"Europe/London","workingDays":[1,2,3,4,5],"dayStart":"08:30","dayEnd":"18:00","holidays":["2026-12-25"],"graceMinutes":30,"offlineMinutes":15,"visitRadiusM":150,"minVisitMinutes":3}',1780484400000,null);
insert into "members" ("key","id","companyKey","role","name","email","passwordHash","theme","alerts","createdAt") values
(1,'0a4fedc0-8af2-4a84-a697-1403e196e345',1,'owner','Owner','9a45a58b-4f47-49ec-99a7-0475611d6aa9@example.com','$argon2id$v=19$m=19456,t=2,p=1$CNFcawlrOSjiq63muvDNSA$STdW45t1K7dGLPE6PgsuM49L/dK+VpceVGMBa5rxRm0','system','{"offline":true,"notStarted":true,"followUpsDue":true,"flaggedNotes":true,"quietStart":"00:00","quietEnd":"00:00"}',1780484400000),
(2,'a54ea5ef-4229-4a05-a407-d9c388711a26',1,'manager','Manager','742f16fa-b9f6-4234-be7d-f08a19ce2bde@example.com','$argon2id$v=19$m=19456,t=2,p=1$uX6zkeUQW4Ze1Ffjs7rFUw$HizXwnH1l34W9oKheYuZYYGre9rlqQg3fEeetgFedZ4','dark','{"offline":true,"notStarted":true,"followUpsDue":true,"flaggedNotes":true,"quietStart":"22:00","quietEnd":"06:00"}',1780484400000);
insert into "employees" ("key","id","companyKey","name","sortName","phone","code","codeKey","active","paired","createdAt") values
(1,'65005c46-9c94-4623-be61-79a58fd6fa34',1,'Zoë O''Neil 🚗','zoe o''neil 🚗','+442079460001','E1','e1',1,1,1780484400000),
(2,'368eba0d-8a19-4a50-a83e-736efe4a4b35',1,'Employee 2','employee 2','+442079460002','E2','e2',1,1,1780484400000),
(3,'9e886f51-5870-41ce-bbac-e008356a1584',1,'Employee 3','employee 3','+442079460003','E3','e3',0,0,1780484400000);
insert into "tokens" ("hash","companyKey","purpose","memberKey","employeeKey","expiresAt","pushToken") values
('GpGJ2Z0pgPbJAXu2_MxqBu9XYtsH16xoyrZ8cxK7Eq0',1,'pairing',null,1,1780570800000,null),
('MYCdevyjiCDjkKTmYI1ekNqjcd3owgzaAD3I7tV5Gj8',1,'invite',1,null,1781089200000,null),
('QUM6MDScjfyQbmTlgMfG2z1F7QkJVHHqZJktChDeTvM',1,'reset',1,null,1780570800000,null),
('ZjCbxzkhFqqAy_QRUhKAFwUGGSKuvwRyeWU19SbRj6c',1,'device',null,1,null,null),
('fHycAPp1efzuj47GmYd5PVe3fZOQrxJLvwvcFG0mHDw',1,'session',2,null,1783076400000,'local'),
('ieG_hCPlp7DEr36RYuiZ7ypueqLBymi5LGGLTjHm7hU',1,'session',1,null,1783076400000,null),
('kximhcZCzpSgkqyyXyjzzsEU3uKaeCJEbVOP4CxcOvQ',1,'device',null,2,null,null);
insert into "attempts" ("hash","count","resetsAt") values
('-kE_VF8lfPB59ihYNpTIjKRA90fbCUvO_6g00wSxd4k',0,1780485300000),
('NTt5Y_UgfOq5JbH5VJoCrn49HCe16bdM7waEyPWSS7M',2,1780488000000),
('Wru1DInFuP4rEyQA4SKDUgJnVZwozXvJgLpaDBjsdts',0,1780485300000),
('dmlSHYM0PHeuEAOtCX0KXIu1seiT4iYzwi3RKmjCKPM',1,1780488000000);
insert into "workDays" ("key","id","companyKey","employeeKey","date","timeZone","latest","firstStartAt","record","minutes","activeMinutes","visitsUntil","createdAt","changedAt") values
(1,'65005c46-9c94-4623-be61-79a58fd6fa34_2026-06-01',1,1,'2026-06-01','Europe/London',0,1780304400000,'{"stretches":[{"from":1780304400000,"to":1780315200000},{"from":1780318800000,"to":1780319340000}],"lateAfter":1780300800000,"notEndedAfter":1780340400000,"correctedStart":1780302600000,"correctedEnd":{"at":1780333200000,"through":1780318800000}}',510,450,1780318920000,1780484400000,1780484400000),
(2,'9e886f51-5870-41ce-bbac-e008356a1584_2026-06-01',1,3,'2026-06-01','Europe/London',1,1780304400000,'{"stretches":[{"from":1780304400000,"to":1780305300000}],"lateAfter":1780300800000,"notEndedAfter":1780340400000}',15,15,null,1780484400000,1780484400000),
(3,'368eba0d-8a19-4a50-a83e-736efe4a4b35_2026-06-02',1,2,'2026-06-02','Europe/London',0,1780390800000,'{"stretches":[{"from":1780390800000,"to":null}],"lateAfter":1780387200000,"notEndedAfter":1780426800000,"cutShortAt":1780477200000}',null,null,null,1780484400000,1780484400000),
(4,'368eba0d-8a19-4a50-a83e-736efe4a4b35_2026-06-03',1,2,'2026-06-03','Europe/London',1,1780477200000,'{"stretches":[{"from":1780477200000,"to":null}],"lateAfter":1780473600000,"notEndedAfter":1780513200000}',null,null,null,1780484400000,1780484400000),
(5,'65005c46-9c94-4623-be61-79a58fd6fa34_2026-06-03',1,1,'2026-06-03','Europe/London',1,1780483500000,'{"stretches":[{"from":1780483500000,"to":null}],"lateAfter":1780473600000,"notEndedAfter":1780513200000}',null,null,null,1780484400000,1780484400000);
insert into "dayProgress" ("workDayKey","companyKey","pingCount","lastPingAt","distanceM","cappedM","cappedAt","seenAt","lat","lng","speedMps","movedAt","batteryPct","mocked","updatedAt","checkpoint") values
(1,1,25,1780319340000,4204,4204,1780319340000,1780319340000,10.0188857,20,0,1780319160000,80,1,1780484400000,null),
(2,1,16,1780305300000,2104,2104,1780305300000,1780305300000,10.0189577,20,0,null,80,0,1780484400000,null),
(3,1,16,1780391700000,2104,2104,1780391700000,1780391700000,10.0189577,20,0,null,80,0,1780484400000,'{"runFrom":1780390800000,"earlierM":0,"fold":{"filter":{"last":{"t":1780391700000,"lat":10.0189577,"lng":20,"accuracyM":10,"speedMps":0},"pace":0,"held":[]},"track":{"tip":{"lat":10.0189177,"lng":20,"m":2103.552263783699},"here":{"lat":10.0189177,"lng":20,"from":1780391220000,"to":1780391700000,"count":9,"entry":{"lat":10.0161878,"lng":20,"m":1800.0012335368838}},"left":null},"trail":[[60000,-720,0],[120000,0,0],[180000,-720,0],[240000,0,0],[300000,-720,0]]}}'),
(4,1,16,1780478100000,2104,2104,1780478100000,1780478100000,10.0189577,20,0,null,80,0,1780484400000,'{"runFrom":1780477200000,"earlierM":0,"fold":{"filter":{"last":{"t":1780478100000,"lat":10.0189577,"lng":20,"accuracyM":10,"speedMps":0},"pace":0,"held":[]},"track":{"tip":{"lat":10.0189177,"lng":20,"m":2103.552263783699},"here":{"lat":10.0189177,"lng":20,"from":1780477620000,"to":1780478100000,"count":9,"entry":{"lat":10.0161878,"lng":20,"m":1800.0012335368838}},"left":null},"trail":[[60000,-720,0],[120000,0,0],[180000,-720,0],[240000,0,0],[300000,-720,0]]}}'),
(5,1,9,1780483950000,2100,2100,1780483950000,1780483950000,10.0188857,20,0,1780483860000,80,0,1780484400000,'{"runFrom":1780483500000,"earlierM":0,"fold":{"filter":{"last":{"t":1780483920000,"lat":10.0188857,"lng":20,"accuracyM":10,"speedMps":5},"pace":5,"held":[{"t":1780483950000,"lat":10.0188857,"lng":20.0821875,"accuracyM":10,"speedMps":0}]},"track":{"tip":{"lat":10.0188857,"lng":20,"m":2099.994026131168},"here":{"lat":10.0188857,"lng":20,"from":1780483920000,"to":1780483920000,"count":1,"entry":{"lat":10.0161878,"lng":20,"m":1800.0012335368838}},"left":null},"trail":[[60000,-26979,0]]}}');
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
(5,1780483950000,1,100188857,200821875,100,0,0,450000,2100);
insert into "corrections" ("key","id","companyKey","workDayKey","authorKey","originalStartAt","originalEndAt","startAt","endAt","reason","createdAt") values
(1,'0ece76f4-119b-4515-b220-91eada8731a8',1,1,2,1780304400000,1780319340000,1780302600000,1780333200000,'Flat battery',1780484400000);
insert into "customers" ("key","id","companyKey","name","sortName","searchText","phone","address","lat","lng","placeId","tag","assigneeKey","followUpDate","lastVisitAt") values
(1,'e4246cf5-50c2-4533-92e8-ab6d2a5a9eea',1,'Shop','shop','shop 1 high st; leeds
+441134960000','+441134960000','1 High St; Leeds',10.018885741265345,20,'p1','lead',1,'2026-06-01',1780477680000),
(3,'757603d5-a4bf-4836-a438-07ccb729fe57',1,'Kiosk','kiosk','kiosk
',null,null,null,null,null,'active',null,null,null),
(4,'4933c9c9-7fa7-4500-b20e-272994328715',1,'Kiosk','kiosk','kiosk
',null,null,null,null,null,'lost',null,null,null);
insert into "visits" ("key","id","companyKey","customerKey","employeeKey","workDayKey","date","arriveAt","reportedLeaveAt","leaveAt","pinLat","pinLng","visitRadiusM","minVisitMinutes","minDistanceM","minutesInRadius","verdict") values
(1,'51bc287a-ae68-4cf3-9df7-edf0cb64e269',1,1,1,1,'2026-06-01',1780304880000,1780305300000,1780305300000,10.018885741265345,20,150,3,0,null,'verified'),
(2,'57bab33a-201e-4838-a5af-bf26f4867366',1,null,1,1,'2026-06-01',1780318860000,1780318920000,1780318920000,null,null,150,3,null,null,'location_unknown'),
(3,'6f4affba-8bf9-48ab-be69-ebc5404f0267',1,1,2,4,'2026-06-03',1780477680000,null,null,10.018885741265345,20,150,3,0,null,'ongoing');
insert into "notes" ("key","id","companyKey","customerKey","employeeKey","visitKey","text","flaggedAt","status","reply","repliedByKey","reviewedAt","createdAt") values
(1,'ba457a2d-c53d-42b8-9ffd-d08ea3b80c7d',1,1,1,1,'Wants
a "discount"',1780484400000,'reviewed','Agreed',2,1780484400000,1780484400000),
(2,'db66b449-1f8a-42ca-ab91-d1404c40e641',1,1,1,1,'Wants
a "discount"',1780484400000,'open',null,null,null,1780484400000);
insert into "imports" ("companyKey","kind","importId","result","createdAt") values
(1,'customers','first','{"valid":2,"invalid":1,"imported":2,"skipped":[{"row":4,"reason":"Name is missing."}],"warnings":[{"row":3,"reason":"Duplicate: the same name and phone as row 2."}],"columns":["name","tag"],"mapping":{"name":"name","phone":null,"address":null,"tag":"tag","assignee_code":null,"follow_up":null,"lat":null,"lng":null},"unmapped":[],"preview":[{"name":"Kiosk","phone":null,"address":null,"tag":"active","assignee_code":null,"follow_up":null,"lat":null,"lng":null},{"name":"Kiosk","phone":null,"address":null,"tag":"lost","assignee_code":null,"follow_up":null,"lat":null,"lng":null}]}',1780484400000);
insert into "alerts" ("companyKey","memberKey","subject","createdAt") values
(1,2,'follow_up:2026-06-03',1780484400000),
(1,2,'note:db66b449-1f8a-42ca-ab91-d1404c40e641',1780484400000),
(1,2,'offline:368eba0d-8a19-4a50-a83e-736efe4a4b35:2026-06-03',1780484400000);
