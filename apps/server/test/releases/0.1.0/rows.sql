insert into "companies" ("key","id","settings","createdAt","deletedAt") values
(1,'30fb7e49-f9cd-4ed1-b6dd-f42b2df88a96','{"name":"Café d’Or","timeZone":"Europe/London","workingDays":[1,2,3,4,5],"dayStart":"08:30","dayEnd":"18:00","holidays":["2026-12-25"],"graceMinutes":30,"offlineMinutes":15,"visitRadiusM":150,"minVisitMinutes":3}',1780484400000,null);
insert into "members" ("key","id","companyKey","role","name","email","passwordHash","theme","alerts","createdAt") values
(1,'dae4ccc6-648d-4024-8da1-613efb0761ec',1,'owner','Owner','36971d71-4c96-4ae1-876f-c5c2cfc90761@example.com','$argon2id$v=19$m=19456,t=2,p=1$NW8Xa7kLi8GA1vdHIetETQ$kv3kq/c1p6UNZksZMuDQpXDN89mViM11uHIP6g0vhYs','system','{"offline":true,"notStarted":true,"followUpsDue":true,"flaggedNotes":true,"quietStart":"00:00","quietEnd":"00:00"}',1780484400000),
(2,'261f02a1-53e8-4f8a-a18e-e5381ba96e9c',1,'manager','Manager','8693dc0e-5d86-4c33-b7e9-9e1565ab4749@example.com','$argon2id$v=19$m=19456,t=2,p=1$jML7ROfmlNDt+ugzSElY3w$Op0SP5F4UwGC94bvOY7wVL0cwybLe1s0RmCZHMQP+qo','dark','{"offline":true,"notStarted":true,"followUpsDue":true,"flaggedNotes":true,"quietStart":"22:00","quietEnd":"06:00"}',1780484400000);
insert into "employees" ("key","id","companyKey","name","sortName","phone","code","codeKey","active","paired","createdAt") values
(1,'e9f11def-ff83-4413-91dd-6658e00632c0',1,'Zoë O''Neil 🚗','zoe o''neil 🚗','+442079460001','E1','e1',1,1,1780484400000),
(2,'51a45393-8ba4-44cf-a1bb-7dc68dac4c27',1,'Employee 2','employee 2','+442079460002','E2','e2',1,1,1780484400000),
(3,'375166c5-5507-4314-a5ae-4fda60b6a6b8',1,'Employee 3','employee 3','+442079460003','E3','e3',0,0,1780484400000);
insert into "tokens" ("hash","companyKey","purpose","memberKey","employeeKey","expiresAt","pushToken") values
('Ajz7RzyiQFqjmp2Bo2zA5taROJOj7tcvu7wQH356CuA',1,'session',1,null,1783076400000,null),
('_AjMvV_JMrJw9pUgqq3DAf5XMN6RB_9ucpPwetqm2wk',1,'invite',1,null,1781089200000,null),
('qTfNEJpRQhH1fsHcLrQoRGO8KKcx2KCm9_tLdP8ksEA',1,'session',2,null,1783076400000,'local'),
('sC13vnFgMEcAxG9d5Ds1W8BBeK8i5eZ4_LxEArKGmIw',1,'device',null,1,null,null),
('uQQX83o2ay5NYt40CmipdjY-6N0wm-RWbtnJIfDJ1i4',1,'reset',1,null,1780570800000,null),
('wyrhc3zLFDHBTVFWCag0h-RpsyPzqMvUAulxMKVWvu8',1,'device',null,2,null,null),
('yL2BxT-a7BbT6AIXDoOrUNHOmGhGUlrTsnhZu5SkhCk',1,'pairing',null,1,1780570800000,null);
insert into "attempts" ("hash","count","resetsAt") values
('-kE_VF8lfPB59ihYNpTIjKRA90fbCUvO_6g00wSxd4k',0,1780485300000),
('NelYJSQgJBvFFcSNV-Mmq9DSB9US8eUAZk0a5KR5oj4',2,1780488000000),
('Wru1DInFuP4rEyQA4SKDUgJnVZwozXvJgLpaDBjsdts',0,1780485300000),
('dmlSHYM0PHeuEAOtCX0KXIu1seiT4iYzwi3RKmjCKPM',1,1780488000000);
insert into "workDays" ("key","id","companyKey","employeeKey","date","timeZone","latest","firstStartAt","record","minutes","activeMinutes","visitsUntil","createdAt","changedAt") values
(1,'e9f11def-ff83-4413-91dd-6658e00632c0_2026-06-01',1,1,'2026-06-01','Europe/London',0,1780304400000,'{"stretches":[{"from":1780304400000,"to":1780315200000},{"from":1780318800000,"to":1780319340000}],"lateAfter":1780300800000,"notEndedAfter":1780340400000,"correctedStart":1780302600000,"correctedEnd":{"at":1780333200000,"through":1780318800000},"nextStartAt":1780483500000}',510,450,1780318920000,1780484400000,1780484400000),
(2,'375166c5-5507-4314-a5ae-4fda60b6a6b8_2026-06-01',1,3,'2026-06-01','Europe/London',1,1780304400000,'{"stretches":[{"from":1780304400000,"to":1780305300000}],"lateAfter":1780300800000,"notEndedAfter":1780340400000}',15,15,null,1780484400000,1780484400000),
(3,'51a45393-8ba4-44cf-a1bb-7dc68dac4c27_2026-06-02',1,2,'2026-06-02','Europe/London',0,1780390800000,'{"stretches":[{"from":1780390800000,"to":null}],"lateAfter":1780387200000,"notEndedAfter":1780426800000,"cutShortAt":1780477200000}',null,null,null,1780484400000,1780484400000),
(4,'51a45393-8ba4-44cf-a1bb-7dc68dac4c27_2026-06-03',1,2,'2026-06-03','Europe/London',1,1780477200000,'{"stretches":[{"from":1780477200000,"to":null}],"lateAfter":1780473600000,"notEndedAfter":1780513200000}',null,null,null,1780484400000,1780484400000),
(5,'e9f11def-ff83-4413-91dd-6658e00632c0_2026-06-03',1,1,'2026-06-03','Europe/London',1,1780483500000,'{"stretches":[{"from":1780483500000,"to":null}],"lateAfter":1780473600000,"notEndedAfter":1780513200000}',null,null,null,1780484400000,1780484400000);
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
(1,'8e8292de-fbe3-4c6c-a902-c093500a8c3f',1,1,2,1780304400000,1780319340000,1780302600000,1780333200000,'Flat battery',1780484400000);
insert into "customers" ("key","id","companyKey","name","sortName","searchText","phone","address","lat","lng","placeId","tag","assigneeKey","followUpDate","lastVisitAt") values
(1,'2d020229-b10a-4437-8927-ff0598a618f8',1,'Shop','shop','shop 1 high st; leeds
+441134960000','+441134960000','1 High St; Leeds',10.018885741265345,20,'p1','lead',1,'2026-06-01',1780477680000),
(3,'855b8ad4-eb2e-427c-bb21-c5f124e4c54b',1,'Kiosk','kiosk','kiosk
',null,null,null,null,null,'active',null,null,null),
(4,'57c88577-dacd-45aa-8caf-903c99573185',1,'Kiosk','kiosk','kiosk
',null,null,null,null,null,'lost',null,null,null);
insert into "visits" ("key","id","companyKey","customerKey","employeeKey","workDayKey","date","arriveAt","reportedLeaveAt","leaveAt","pinLat","pinLng","visitRadiusM","minVisitMinutes","minDistanceM","minutesInRadius","verdict") values
(1,'5a8c73a9-da10-45f3-8339-02e3d2233d3a',1,1,1,1,'2026-06-01',1780304880000,1780305300000,1780305300000,10.018885741265345,20,150,3,0,null,'verified'),
(2,'cd46549d-464a-43b6-83d2-e3c619937aff',1,null,1,1,'2026-06-01',1780318860000,1780318920000,1780318920000,null,null,150,3,null,null,'location_unknown'),
(3,'a116629a-9363-4949-b152-e36553cb6f08',1,1,2,4,'2026-06-03',1780477680000,null,null,10.018885741265345,20,150,3,0,null,'ongoing');
insert into "notes" ("key","id","companyKey","customerKey","employeeKey","visitKey","text","flaggedAt","status","reply","repliedByKey","reviewedAt","createdAt") values
(1,'fc1dbe85-bc9d-49d7-8a6a-073a0cc653c5',1,1,1,1,'Wants
a "discount"',1780484400000,'reviewed','Agreed',2,1780484400000,1780484400000),
(2,'c8e4d5c2-d62f-467c-9d0f-5f7fd36fca6b',1,1,1,1,'Wants
a "discount"',1780484400000,'open',null,null,null,1780484400000);
insert into "imports" ("companyKey","kind","importId","result","createdAt") values
(1,'customers','first','{"valid":2,"invalid":1,"imported":2,"skipped":[{"row":4,"reason":"Name is missing."}],"warnings":[{"row":3,"reason":"Duplicate: the same name and phone as row 2."}],"columns":["name","tag"],"mapping":{"name":"name","phone":null,"address":null,"tag":"tag","assignee_code":null,"follow_up":null,"lat":null,"lng":null},"unmapped":[],"preview":[{"name":"Kiosk","phone":null,"address":null,"tag":"active","assignee_code":null,"follow_up":null,"lat":null,"lng":null},{"name":"Kiosk","phone":null,"address":null,"tag":"lost","assignee_code":null,"follow_up":null,"lat":null,"lng":null}]}',1780484400000);
insert into "alerts" ("companyKey","memberKey","subject","createdAt") values
(1,2,'follow_up:2026-06-03',1780484400000),
(1,2,'note:c8e4d5c2-d62f-467c-9d0f-5f7fd36fca6b',1780484400000),
(1,2,'offline:51a45393-8ba4-44cf-a1bb-7dc68dac4c27:2026-06-03',1780484400000);
