"""Drives the admin API as a signed-in editor, and runs the jobs that it enqueues."""

import io

import openpyxl

from dev.api_client import download_content
from tests.support.content_files import build_card

API = "/admin/api"


def build_xlsx(*rows):
    workbook = openpyxl.Workbook()
    for row in rows:
        workbook.active.append(row)
    return save_workbook(workbook)


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def get_field_errors(response):
    assert response.status_code == 422
    errors = response.json()["fieldErrors"]
    return {".".join(map(str, error["path"])): error["message"] for error in errors}


class AdminClient:
    def __init__(self, client, run_jobs):
        self.client = client
        self.run_jobs = run_jobs

    def get_json(self, path, **parameters):
        return self.client.get(API + path, params=parameters).raise_for_status().json()

    def post_record(self, kind, data):
        return self.client.post(f"{API}/content/{kind}", json={"data": data})

    def create_record(self, kind, data):
        return self.post_record(kind, data).raise_for_status().json()

    def post_card(self, **overrides):
        return self.post_record("cards", build_card(900, deckId="multiples") | overrides)

    def put_record(self, kind, record, **changes):
        body = {"version": record["version"], "data": record["data"] | changes}
        return self.client.put(f"{API}/content/{kind}/{record['id']}", json=body)

    def update_record(self, kind, record_id, **changes):
        record = self.get_json(f"/content/{kind}/{record_id}")
        return self.put_record(kind, record, **changes).raise_for_status().json()

    def change_status(self, kind, record_id, action):
        path = f"/content/{kind}/{record_id}"
        body = {"version": self.get_json(path)["version"], "action": action}
        return self.client.post(f"{API}{path}/status", json=body)

    def upload_file(self, media_type, content, name="upload.bin"):
        return self.client.post(f"{API}/uploads/{media_type}", files={"file": (name, content)})

    def preview_file(self, content, kind="placementRows", **options):
        content = content.encode() if isinstance(content, str) else content
        response = self.client.post(
            f"{API}/imports", params={"kind": kind, **options}, files={"file": ("dosya", content)}
        )
        return self.finish_job(response)

    def apply_job(self, job):
        return self.finish_job(self.client.post(f"{API}/imports/{job['id']}/apply"))

    def finish_job(self, response):
        job_id = response.raise_for_status().json()["id"]
        self.run_jobs()
        return self.get_json(f"/imports/{job_id}")

    def import_file(self, content, kind="placementRows", **options):
        job = self.preview_file(content, kind, **options)
        assert job["status"] == "ready", job
        assert self.apply_job(job)["status"] == "applied"
        return job["preview"]

    def download_records(self, kind):
        """Return what a phone holds after a first download, by id."""
        records = {}
        for response in download_content(self.client):
            records |= {record["id"]: record for record in response.json()[kind]}
        return records
