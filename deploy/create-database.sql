-- Run by a superuser with psql 15 or later. The login is no superuser, so row security applies to it.
\getenv password DATABASE_PASSWORD
CREATE ROLE dayleaf LOGIN PASSWORD :'password';
CREATE ROLE dayleaf_request NOLOGIN;
GRANT dayleaf_request TO dayleaf;
CREATE DATABASE dayleaf OWNER dayleaf ENCODING 'UTF8' TEMPLATE template0;
