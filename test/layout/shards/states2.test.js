import { defineStateTests } from "../defineStateTests";

defineStateTests({ shardIndex: 2, shardCount: 4 });
